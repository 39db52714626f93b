import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { BODY_ATLAS_ROWS, type BodyAtlasRow } from '@/rendering/bodies/bodyAtlas';

import { getSolarSystemScopePath, getStellariumPath } from './sourcePaths';

/** The largest disc is about 100 pixels wide, and shows half of its map. */
const ROW_SIZE_PX = { width: 384, height: 192 };

/** One radius of the face-on ring in its source picture. */
const RING_REGION_PX = { left: 382, top: 256, width: 120, height: 1 };

/** Opens each map with the corrections that give it the color seen in a telescope. */
const openSourceMaps = (sourceDirectory: string): Record<BodyAtlasRow, Sharp> => {
  const openStellariumMap = (fileName: string): Sharp =>
    sharp(getStellariumPath(sourceDirectory, fileName));
  const openScopeMap = (fileName: string): Sharp =>
    sharp(getSolarSystemScopePath(sourceDirectory, fileName));
  return {
    moon: openStellariumMap('moon_4k.jpg').modulate({ saturation: 0.5 }),
    mercury: openStellariumMap('mercury.png').linear([0.9, 0.86, 0.82], [70, 70, 70]),
    venus: openStellariumMap('venus.png').modulate({ saturation: 0.5 }).linear(0.45, 150),
    mars: openScopeMap('marsmap2k.jpg').modulate({ saturation: 0.75, brightness: 1.2, hue: 10 }),
    jupiter: openScopeMap('jupitermap.jpg').linear([1.3, 1.22, 1.12], [-24, -24, -24]),
    uranus: openScopeMap('uranusmap.jpg').modulate({ saturation: 0.7, brightness: 0.9 }),
    neptune: openScopeMap('neptunemap.jpg').modulate({
      saturation: 0.4,
      brightness: 1.5,
      hue: -25,
    }),
    saturn: openScopeMap('saturnmap.jpg'),
    saturnRing: openScopeMap('saturnringcolortrans.png')
      .extract(RING_REGION_PX)
      .modulate({ saturation: 0 })
      .normalise({ lower: 0, upper: 90 }),
  };
};

export const writeBodyAtlas = async (
  sourceDirectory: string,
  outputDirectory: string,
): Promise<void> => {
  const sourceMaps = openSourceMaps(sourceDirectory);
  const rows = await Promise.all(
    BODY_ATLAS_ROWS.map((row) =>
      sourceMaps[row]
        .flatten()
        .resize({ ...ROW_SIZE_PX, fit: 'fill' })
        .png()
        .toBuffer(),
    ),
  );
  await sharp(rows, { join: { across: 1 } })
    .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
    .toFile(path.join(outputDirectory, 'bodies.jpg'));
};
