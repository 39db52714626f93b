import assert from 'node:assert/strict';

import type { Asterism, Star } from '@/types/catalog';

import { buildStarFigure } from './starFigures';

/** Each polyline lists Bayer designations, without superscripts. */
const ASTERISMS: [id: string, name: string, ...polylines: string[]][] = [
  ['bigDipper', 'Big Dipper', 'η UMa, ζ UMa, ε UMa, δ UMa, α UMa, β UMa, γ UMa, δ UMa'],
  ['circlet', 'Circlet', 'γ Psc, θ Psc, ι Psc, λ Psc, κ Psc, γ Psc'],
  ['falseCross', 'False Cross', 'δ Vel, ι Car', 'κ Vel, ε Car'],
  ['greatSquare', 'Great Square of Pegasus', 'α Peg, β Peg, α And, γ Peg, α Peg'],
  ['keystone', 'Keystone', 'π Her, η Her, ζ Her, ε Her, π Her'],
  ['littleDipper', 'Little Dipper', 'α UMi, δ UMi, ε UMi, ζ UMi, β UMi, γ UMi, η UMi, ζ UMi'],
  ['northernCross', 'Northern Cross', 'α Cyg, γ Cyg, η Cyg, β Cyg', 'δ Cyg, γ Cyg, ε Cyg'],
  ['orionsBelt', "Orion's Belt", 'ζ Ori, ε Ori, δ Ori'],
  ['sickle', 'Sickle', 'α Leo, η Leo, γ Leo, ζ Leo, μ Leo, ε Leo'],
  ['southernPointers', 'Southern Pointers', 'α Cen, β Cen'],
  ['springTriangle', 'Spring Triangle', 'α Boo, α Vir, α Leo, α Boo'],
  ['summerTriangle', 'Summer Triangle', 'α Lyr, α Cyg, α Aql, α Lyr'],
  [
    'teapot',
    'Teapot',
    'γ Sgr, δ Sgr, λ Sgr, φ Sgr, σ Sgr, τ Sgr, ζ Sgr, ε Sgr, γ Sgr',
    'ε Sgr, δ Sgr, φ Sgr, ζ Sgr',
  ],
  ['winterHexagon', 'Winter Hexagon', 'α CMa, α CMi, β Gem, α Aur, α Tau, β Ori, α CMa'],
  ['winterTriangle', 'Winter Triangle', 'α CMa, α CMi, α Ori, α CMa'],
];

/** `stars` is sorted by magnitude, so a shared letter resolves to its brightest star. */
const findStarByBayer = (stars: Star[], designation: string): Star => {
  const star = stars.find(
    ({ bayer, designationConstellationId }) =>
      `${bayer?.charAt(0)} ${designationConstellationId}` === designation,
  );
  assert(star, `No star with designation "${designation}"`);
  return star;
};

export const buildAsterisms = (stars: Star[]): Asterism[] =>
  ASTERISMS.map(([id, name, ...polylines]) => ({
    kind: 'asterism',
    id,
    name,
    ...buildStarFigure(
      polylines.map((polyline) =>
        polyline.split(', ').map((designation) => findStarByBayer(stars, designation)),
      ),
    ),
  }));
