/** The JSON formats of `assets/data`, shared by the generators and `loadCatalog`. */
import type { ArtAnchor, ArtTile, Asterism, Constellation, DeepSkyObject } from '@/types/catalog';

/** Most stars have no designation and no name, so their rows end at `distanceLy`. */
export type StarRow = [
  id: string,
  raHours: number,
  decDeg: number,
  magnitude: number,
  bvColor: number,
  properMotionRaMasPerYear: number,
  properMotionDecMasPerYear: number,
  distanceLy: number | null,
  names?: StarNames,
];

export interface StarNames {
  name?: string;
  bayer?: string;
  flamsteed?: number;
  constellationId?: string;
  /** Omitted for tier 2. */
  labelTier?: 1;
}

export type BoundaryVertex = [raHours: number, decDeg: number];

export interface CatalogAssets {
  /** Sorted by magnitude, brightest first. */
  stars: StarRow[];
  constellations: {
    constellations: Omit<Constellation, 'artAsset' | 'artAnchors'>[];
    asterisms: Asterism[];
  };
  deepSky: DeepSkyObject[];
  boundaries: BoundaryVertex[][];
  art: { anchors: Record<string, ArtAnchor[]>; tiles: ArtTile[] };
}

export type CatalogAssetName = keyof CatalogAssets;
