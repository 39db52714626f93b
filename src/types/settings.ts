import type { SkyObjectKey } from './catalog';

/** Layers of the toggle bar, in its order. */
export const LAYER_NAMES = [
  'lines',
  'art',
  'labels',
  'planets',
  'milkyWay',
  'atmosphere',
  'grid',
  'horizon',
] as const;

/** Layers that are switched in Settings. */
export const EXTRA_LAYER_NAMES = [
  'deepSky',
  'asterisms',
  'ecliptic',
  'horizontalGrid',
  'boundaries',
  'finderCircles',
] as const;

export type LayerName = (typeof LAYER_NAMES)[number];
export type ExtraLayerName = (typeof EXTRA_LAYER_NAMES)[number];
export type LabelDensity = 'bright' | 'all';
export type Smoothing = 'low' | 'med' | 'high';
export type ViewMode = 'sensor' | 'manual';

export interface Settings {
  layers: Record<LayerName, boolean>;
  extraLayers: Record<ExtraLayerName, boolean>;
  nightMode: boolean;
  nightStrength: number;
  labelDensity: LabelDensity;
  magLimit: number;
  smoothing: Smoothing;
  viewMode: ViewMode;
  /** Spans the short side of the view. */
  fovDeg: number;
  favorites: SkyObjectKey[];
}

export const NIGHT_STRENGTH_RANGE = { min: 0.5, max: 1 };
export const MAG_LIMIT_RANGE = { min: 3, max: 6.5 };
export const FOV_RANGE_DEG = { min: 20, max: 100 };

export const DEFAULT_SETTINGS: Settings = {
  layers: {
    lines: true,
    art: false,
    labels: true,
    planets: true,
    milkyWay: true,
    atmosphere: true,
    grid: false,
    horizon: true,
  },
  extraLayers: {
    deepSky: true,
    asterisms: false,
    ecliptic: false,
    horizontalGrid: false,
    boundaries: false,
    finderCircles: false,
  },
  nightMode: false,
  nightStrength: 1,
  labelDensity: 'bright',
  magLimit: 6.5,
  smoothing: 'med',
  viewMode: 'sensor',
  fovDeg: 60,
  favorites: [],
};
