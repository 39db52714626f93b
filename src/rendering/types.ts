import type { Quaternion, Texture } from 'three';

import type { Catalog, SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';
import type { Settings } from '@/types/settings';

/** A WebGL 2 context with the methods that expo-gl adds. Only phones have `flushEXP`. */
export interface SkyGlContext extends WebGL2RenderingContext {
  endFrameEXP(): void;
  flushEXP?(): void;
}

export interface Viewport {
  widthPt: number;
  heightPt: number;
  pixelRatio: number;
}

export const TEXTURE_NAMES = ['milkyWay', 'milkyWayLow', 'bodies', 'glyphs', 'art'] as const;
export type TextureName = (typeof TEXTURE_NAMES)[number];

/** As loaded: `flipY` is false (v = 0 is the top row), filters are linear, no mipmaps. */
export type SkyTextures = Record<TextureName, Texture>;

export interface SkyStrings {
  /** Abbreviations of the eight compass points, from north through east. */
  compassPoints: string[];
  ecliptic: string;
}

/** Everything that the picture depends on, apart from the per-frame values of `SkyFrame`. */
export interface SkyState extends Pick<
  Settings,
  'layers' | 'extraLayers' | 'nightMode' | 'nightStrength' | 'labelDensity' | 'magLimit'
> {
  observer: GeoPosition;
  /** Drawn with a marker and a label, whatever the layer switches say. */
  selectedObject: SkyObject | null;
  /** The system text size; 1 is 100%. */
  fontScale: number;
  /** Layers and labels switch without a fade. */
  isMotionReduced: boolean;
}

export interface SkyFrame {
  /** Monotonic time of this frame, as `requestAnimationFrame` reports it. */
  frameTimeMs: number;
  /** The time that the sky is drawn for. */
  utcMs: number;
  /** From the view frame (x right, y up, looking along −z) to east, north, up. */
  viewToHorizontal: Quaternion;
  fovDeg: number;
}

export interface SkyRendererOptions {
  gl: SkyGlContext;
  viewport: Viewport;
  catalog: Catalog;
  textures: SkyTextures;
  strings: SkyStrings;
  state: SkyState;
}

export interface SkyRenderer {
  setState(state: SkyState): void;
  setViewport(viewport: Viewport): void;
  /** Draws and presents `frame`. Returns false, with no GL call, if nothing visible changed. */
  renderFrame(frame: SkyFrame): boolean;
  /** Call when the loop restarts: the next frame is drawn, and the pause is not a slow frame. */
  resumeRendering(): void;
  /** Returns the object drawn at a point of the view, measured from its top left corner. */
  pickObject(xPt: number, yPt: number): SkyObject | null;
  dispose(): void;
}
