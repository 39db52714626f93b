import type { Catalog, DeepSkyObject } from '@/types/catalog';

/**
 * The most rewarding objects for eyes, binoculars and small telescopes, finest first. Magnitude is
 * no guide: it ranks nebulae that only a camera shows above the Ring Nebula.
 */
// prettier-ignore
export const SHOWPIECE_IDS = [
  'M42', 'M45', 'M31', 'NGC5139', 'NGC3372', 'ESO56-115', 'NGC104', 'C14', 'M13', 'M8',
  'M44', 'M7', 'NGC292', 'NGC4755', 'M22', 'M11', 'M27', 'M57', 'C41', 'IC2602',
  'NGC3532', 'M17', 'M6', 'M81', 'M51', 'M3', 'M5', 'M35', 'M24', 'NGC253',
  'M15', 'M37', 'M41', 'Mel111', 'M104', 'M4', 'M92', 'M82', 'M47', 'NGC2516',
  'NGC6231', 'NGC5128', 'M2', 'M33', 'M83', 'Cr399', 'NGC457', 'M34', 'M39', 'M67',
];

export const listShowpieces = ({ deepSkyObjects }: Catalog): DeepSkyObject[] =>
  SHOWPIECE_IDS.flatMap((id) => deepSkyObjects.find((object) => object.id === id) ?? []);
