import type { Catalog, Star } from '@/types/catalog';

import type { CatalogAssetName, CatalogAssets, StarRow } from './assetFormats';
import { BODIES } from './bodies';

export const createStar = ([
  id,
  raHours,
  decDeg,
  magnitude,
  bvColor,
  properMotionRaMasPerYear,
  properMotionDecMasPerYear,
  distanceLy,
  names,
]: StarRow): Star => ({
  kind: 'star',
  id,
  name: names?.name ?? null,
  raHours,
  decDeg,
  magnitude,
  bvColor,
  labelTier: names?.labelTier ?? 2,
  bayer: names?.bayer ?? null,
  flamsteed: names?.flamsteed ?? null,
  designationConstellationId: names?.constellationId ?? null,
  properMotionRaMasPerYear,
  properMotionDecMasPerYear,
  distanceLy,
});

/** Builds the catalog from the data assets. Rejects if one cannot be read or parsed. */
export const loadCatalog = async (
  readText: (name: CatalogAssetName) => Promise<string>,
): Promise<Catalog> => {
  const readAsset = async <Name extends CatalogAssetName>(
    name: Name,
  ): Promise<CatalogAssets[Name]> => JSON.parse(await readText(name));

  const [starRows, { constellations, asterisms }, deepSkyObjects, boundaries, art] =
    await Promise.all([
      readAsset('stars'),
      readAsset('constellations'),
      readAsset('deepSky'),
      readAsset('boundaries'),
      readAsset('art'),
    ]);

  const stars = starRows.map(createStar);
  return {
    stars,
    starsById: new Map(stars.map((star) => [star.id, star])),
    constellations: constellations.map((constellation) => ({
      ...constellation,
      artAsset: `assets/art/${constellation.id}.svg`,
      artAnchors: art.anchors[constellation.id] ?? [],
    })),
    artTiles: art.tiles,
    asterisms,
    bodies: BODIES,
    deepSkyObjects,
    boundaries: boundaries.map((vertices) =>
      vertices.map(([raHours, decDeg]) => ({ raHours, decDeg })),
    ),
  };
};
