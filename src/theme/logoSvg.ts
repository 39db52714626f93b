/** A star on a weather vane, in `currentColor`. The app icons are generated from it too. */
export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512" fill="currentColor">
<path id="star" d="M256 24C266 112 280 130 360 144C280 158 266 176 256 264C246 176 232 158 152 144C232 130 246 112 256 24Z"/>
<path id="mast" d="M248 190H264L268 410Q270 470 332 488H180Q242 470 244 410Z"/>
<g id="vane" transform="translate(256 322)rotate(-12)">
<path id="arrow" d="M-216-50H-140L-98-11H128L112-52L224 0L112 52L128 11H-98L-140 50H-216L-174 0Z"/>
<circle id="pivot" r="29"/>
</g>
</svg>`;
