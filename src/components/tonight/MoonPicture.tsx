import { memo, type ReactElement } from 'react';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { MoonPhase } from '@/astronomy/moonPhase';
import { usePalette } from '@/theme/usePalette';

const SIZE_PT = 76;
const RADIUS = 100;

/** The maria as ellipses on a disc of `RADIUS`, with lunar north up. */
const MARIA = [
  { name: 'Procellarum', cx: -68, cy: -18, rx: 30, ry: 52 },
  { name: 'Imbrium', cx: -25, cy: -52, rx: 38, ry: 30 },
  { name: 'Frigoris', cx: -2, cy: -83, rx: 42, ry: 8 },
  { name: 'Serenitatis', cx: 27, cy: -46, rx: 23, ry: 23 },
  { name: 'Vaporum', cx: 5, cy: -21, rx: 15, ry: 12 },
  { name: 'Tranquillitatis', cx: 50, cy: -14, rx: 28, ry: 26 },
  { name: 'Crisium', cx: 82, cy: -29, rx: 12, ry: 17 },
  { name: 'Fecunditatis', cx: 77, cy: 13, rx: 16, ry: 27 },
  { name: 'Nectaris', cx: 55, cy: 26, rx: 13, ry: 15 },
  { name: 'Insularum', cx: -40, cy: -8, rx: 30, ry: 22 },
  { name: 'Cognitum', cx: -42, cy: 16, rx: 24, ry: 18 },
  { name: 'Nubium', cx: -26, cy: 36, rx: 25, ry: 21 },
  { name: 'Humorum', cx: -57, cy: 41, rx: 14, ry: 15 },
];

/** Returns the unlit part of a disc that is lit from the right: its left limb and the terminator. */
const createShadowPath = (illuminatedFraction: number): string => {
  const terminatorRadius = RADIUS * Math.abs(1 - 2 * illuminatedFraction);
  const sweepFlag = illuminatedFraction < 0.5 ? 0 : 1;
  const limbArc = `A ${RADIUS} ${RADIUS} 0 0 0 0 ${RADIUS}`;
  const terminatorArc = `A ${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}`;
  return `M 0 ${-RADIUS} ${limbArc} ${terminatorArc} Z`;
};

interface MoonPictureProps {
  phase: MoonPhase;
  /** South of the equator the Moon appears turned by 180°, so a waxing Moon is lit on the left. */
  latitudeDeg: number;
}

export const MoonPicture = memo(function MoonPicture({
  phase,
  latitudeDeg,
}: MoonPictureProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={SIZE_PT} height={SIZE_PT} viewBox="-102 -102 204 204">
      <Defs>
        <RadialGradient id="mare">
          <Stop offset={0.5} stopColor={palette.outline} stopOpacity={0.6} />
          <Stop offset={1} stopColor={palette.outline} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G transform={`rotate(${latitudeDeg < 0 ? 180 : 0})`}>
        <Circle r={RADIUS} fill={palette.foreground} fillOpacity={0.9} />
        {MARIA.map(({ name, ...ellipse }) => (
          <Ellipse key={name} {...ellipse} fill="url(#mare)" />
        ))}
        <Path
          d={createShadowPath(phase.illuminatedFraction)}
          transform={`scale(${phase.isWaxing ? 1 : -1} 1)`}
          fill={palette.input}
          fillOpacity={0.84}
        />
        <Circle r={RADIUS} fill="none" stroke={palette.hairline} strokeWidth={3} />
      </G>
    </Svg>
  );
});
