import type { Body, BodyId } from '@/types/catalog';

const createBody = (id: BodyId, name: string, radiusKm: number, colorHex: string): Body => ({
  kind: 'body',
  id,
  name,
  radiusKm,
  colorHex,
  textureAsset: 'bodies',
});

/** The radii are the IAU's 2015 values: mean for the Moon, equatorial for the planets. */
const BODIES_BY_ID: Record<BodyId, Body> = {
  sun: createBody('sun', 'Sun', 695_700, '#fff4d6'),
  moon: createBody('moon', 'Moon', 1737.4, '#e8e6df'),
  mercury: createBody('mercury', 'Mercury', 2440.53, '#cfc4b6'),
  venus: createBody('venus', 'Venus', 6051.8, '#fff6e0'),
  mars: createBody('mars', 'Mars', 3396.19, '#ffa26e'),
  jupiter: createBody('jupiter', 'Jupiter', 71_492, '#f7e7cd'),
  saturn: createBody('saturn', 'Saturn', 60_268, '#f0dca8'),
  uranus: createBody('uranus', 'Uranus', 25_559, '#b9e6ea'),
  neptune: createBody('neptune', 'Neptune', 24_764, '#8fb4f2'),
};

export const BODIES: Body[] = Object.values(BODIES_BY_ID);

export const PLANETS: Body[] = BODIES.filter(({ id }) => id !== 'sun' && id !== 'moon');

export const getBody = (id: BodyId): Body => BODIES_BY_ID[id];
