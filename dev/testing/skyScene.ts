import { computeObjectPosition } from '@/astronomy/objectPosition';
import { computeLevelView } from '@/camera/levelView';
import { findObjectByKey } from '@/catalog/skyObjects';
import { createSkyViewBuilder } from '@/rendering/skyViewBuilder';
import { getTargetOpacities } from '@/rendering/timing/layerFades';
import type { SkyFrame, SkyState, SkyStrings, Viewport } from '@/rendering/types';
import type { Catalog, SkyObjectKey } from '@/types/catalog';
import { DEFAULT_SETTINGS, EXTRA_LAYER_NAMES, LAYER_NAMES } from '@/types/settings';

import { DEFAULT_SCENE } from './defaultScene';

export const ALL_LAYERS = [...LAYER_NAMES, ...EXTRA_LAYER_NAMES];

export const SKY_STRINGS: SkyStrings = {
  compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  ecliptic: 'Ecliptic',
};

export const SCENES = {
  noon: { utc: '2027-01-15T12:25Z' },
  /** In Denver, Venus and Mars are 0.31° apart. */
  conjunction: {
    utc: '2027-11-25T00:20Z',
    latitudeDeg: 39.74,
    longitudeDeg: -104.99,
    center: 'body:venus',
  },
  /** Totality in Luxor. */
  eclipse: {
    utc: '2027-08-02T10:05Z',
    latitudeDeg: 25.69,
    longitudeDeg: 32.64,
    center: 'body:sun',
    fovDeg: 20,
  },
} satisfies Record<string, SceneOptions>;

export const STAR_KEYS = {
  alnilam: 'star:26311',
  alnitak: 'star:26727',
  betelgeuse: 'star:27989',
  mira: 'star:10826',
  polaris: 'star:11767',
  rigel: 'star:24436',
  sirius: 'star:32349',
  vega: 'star:91262',
} as const;

/** What a rendering test looks at. Omitted values are those of the default scene and settings. */
export interface SceneOptions
  extends
    Partial<Viewport>,
    Partial<Omit<SkyState, 'layers' | 'extraLayers' | 'observer' | 'selectedObject'>> {
  utc?: string;
  latitudeDeg?: number;
  longitudeDeg?: number;
  /** An object to look at, or a direction. */
  center?: SkyObjectKey | { altitudeDeg: number; azimuthDeg: number };
  fovDeg?: number;
  /** If given, only these layers are on. */
  layers?: typeof ALL_LAYERS;
  selectedKey?: SkyObjectKey;
}

export const getObject = (catalog: Catalog, key: SkyObjectKey) => {
  const object = findObjectByKey(catalog, key);
  if (!object) throw new Error(`The catalog has no object with key ${key}`);
  return object;
};

/** Returns the renderer's inputs for `options`. */
export const resolveScene = (catalog: Catalog, options: SceneOptions) => {
  const {
    utc = DEFAULT_SCENE.startUtc,
    latitudeDeg = DEFAULT_SCENE.latitudeDeg,
    longitudeDeg = DEFAULT_SCENE.longitudeDeg,
    center = { altitudeDeg: 35, azimuthDeg: 170 },
    fovDeg = DEFAULT_SETTINGS.fovDeg,
    widthPt = 400,
    heightPt = 800,
    pixelRatio = 1,
    layers,
    selectedKey,
    ...stateOverrides
  } = options;
  const utcMs = Date.parse(utc);
  const observer = { latitudeDeg, longitudeDeg, elevationM: 0 };
  const createSwitches = (names) =>
    Object.fromEntries(names.map((name) => [name, layers.includes(name)]));

  const state: SkyState = {
    ...DEFAULT_SETTINGS,
    ...(layers && {
      layers: createSwitches(LAYER_NAMES),
      extraLayers: createSwitches(EXTRA_LAYER_NAMES),
    }),
    observer,
    selectedObject: selectedKey ? getObject(catalog, selectedKey) : null,
    fontScale: 1,
    isMotionReduced: true,
    ...stateOverrides,
  };
  const direction =
    typeof center === 'string'
      ? computeObjectPosition(getObject(catalog, center), utcMs, observer)
      : center;
  const frame: SkyFrame = {
    frameTimeMs: 0,
    utcMs,
    fovDeg,
    viewToHorizontal: computeLevelView(direction),
  };
  return { state, frame, viewport: { widthPt, heightPt, pixelRatio } };
};

/** Returns what the renderer derives for one frame of the scene. */
export const buildSceneView = (catalog: Catalog, options: SceneOptions) => {
  const { state, frame, viewport } = resolveScene(catalog, options);
  return createSkyViewBuilder(catalog)(frame, state, viewport, getTargetOpacities(state));
};
