import type { SkyGlContext } from '@/rendering/types';

import { readExpoGlApi } from './expoGlApi';
import {
  createGlCounts,
  type GlCounts,
  type GlMethods,
  type GlObject,
  type GlRecord,
} from './glRecord';
import { createProgramMethods } from './programMethods';
import { createUploadMethods } from './uploadMethods';

export interface NativeGlContext extends SkyGlContext {
  record: GlRecord;
  /** Returns the counts since the last call, and starts new ones. */
  takeCounts(): GlCounts;
}

const API = readExpoGlApi();

/** The limits are the least that OpenGL ES 3.0 guarantees. */
const PARAMETERS: Record<string, unknown> = {
  VERSION: 'OpenGL ES 3.0',
  MAX_TEXTURE_IMAGE_UNITS: 16,
  MAX_VERTEX_TEXTURE_IMAGE_UNITS: 16,
  MAX_COMBINED_TEXTURE_IMAGE_UNITS: 32,
  MAX_CUBE_MAP_TEXTURE_SIZE: 2048,
  MAX_VERTEX_ATTRIBS: 16,
  MAX_VERTEX_UNIFORM_VECTORS: 256,
  MAX_FRAGMENT_UNIFORM_VECTORS: 224,
  MAX_VARYING_VECTORS: 15,
  MAX_SAMPLES: 4,
  MAX_UNIFORM_BUFFER_BINDINGS: 24,
  // Twice the guarantee: the figure atlas needs it.
  MAX_TEXTURE_SIZE: 4096,
  SCISSOR_BOX: new Int32Array(4),
  VIEWPORT: new Int32Array(4),
};

const QUERY_METHODS: GlMethods = {
  getContextAttributes: () => ({
    alpha: true,
    depth: true,
    stencil: true,
    antialias: false,
    premultipliedAlpha: false,
  }),
  isContextLost: () => false,
  getExtension: () => null,
  getSupportedExtensions: () => [],
  getParameter: (parameter: number) => {
    const name = Object.keys(PARAMETERS).find((key) => API.constants[key] === parameter);
    if (!name) throw new Error(`getParameter has no value for parameter ${parameter}`);
    return PARAMETERS[name];
  },
};

/** Returns the behavior that follows from a method's name alone. */
const createDefaultMethod = (name: string, record: GlRecord): GlMethods[string] | undefined => {
  if (name.startsWith('create')) {
    return () => {
      const object = { kind: name.slice('create'.length) };
      record.liveObjects.add(object);
      return object;
    };
  }
  if (name.startsWith('delete')) return (object: GlObject) => record.liveObjects.delete(object);
  if (/^draw(Arrays|Elements|RangeElements)/.test(name)) {
    return () => {
      record.counts.drawCount += 1;
      record.unpresentedDrawCount += 1;
    };
  }
  if (name === 'endFrameEXP') {
    return () => {
      record.counts.presentedFrameCount += 1;
      record.unpresentedDrawCount = 0;
    };
  }
  return undefined;
};

/**
 * Returns a context with exactly the constants and methods of expo-gl on a phone. It draws nothing,
 * records its use, and throws on what a phone does not support.
 */
export const createNativeGlContext = (
  drawingBufferWidth = 1170,
  drawingBufferHeight = 2532,
): NativeGlContext => {
  const record: GlRecord = {
    counts: createGlCounts(),
    liveObjects: new Set(),
    unpresentedDrawCount: 0,
  };
  const behaviors = {
    ...QUERY_METHODS,
    ...createProgramMethods(API),
    ...createUploadMethods(record),
  };

  const methods = Object.entries(API.methodKinds).map(([name, kind]) => {
    const behavior = behaviors[name] ?? createDefaultMethod(name, record);
    const method = (...args: never[]): unknown => {
      if (kind === 'unimplemented') throw new Error(`expo-gl does not implement ${name}`);
      if (kind === 'blocking') record.counts.blockingCalls.push(name);
      record.counts.callCount += 1;
      return behavior?.(...args);
    };
    return [name, method];
  });

  return {
    ...API.constants,
    ...Object.fromEntries(methods),
    drawingBufferWidth,
    drawingBufferHeight,
    record,
    takeCounts: () => {
      const { counts } = record;
      record.counts = createGlCounts();
      return counts;
    },
  };
};
