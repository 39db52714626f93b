import { computeObjectPosition } from '@/astronomy/objectPosition';
import { computeLevelView } from '@/camera/levelView';
import { findObjectByKey } from '@/catalog/skyObjects';
import type { SkyFrame, SkyState, SkyStrings, Viewport } from '@/rendering/types';
import type { Catalog, SkyObjectKey } from '@/types/catalog';
import { DEFAULT_SETTINGS, EXTRA_LAYER_NAMES, LAYER_NAMES } from '@/types/settings';

import { DEFAULT_SCENE } from './defaultScene';

export const ALL_LAYERS = [...LAYER_NAMES, ...EXTRA_LAYER_NAMES];

export const SKY_STRINGS: SkyStrings = {
  compassPoints: ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'],
  ecliptic: 'Ecliptic',
};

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

const getObject = (catalog: Catalog, key: SkyObjectKey) => {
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
