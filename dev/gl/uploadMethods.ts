import type { GlMethods, GlObject, GlRecord } from './glRecord';

/** expo-gl decodes every image to RGBA. */
const BYTES_PER_TEXEL = 4;

/** Throws where a phone would silently upload nothing, or the wrong bytes. */
export const createUploadMethods = (record: GlRecord): GlMethods => {
  const texturesByUnit = new Map<number, GlObject>();
  let activeUnit = 0;
  const getBoundTexture = (): GlObject => texturesByUnit.get(activeUnit)!;

  const uploadPixels = (...args: unknown[]): void => {
    const pixels = args.at(-1);
    if (pixels === null) return;
    if (ArrayBuffer.isView(pixels)) {
      record.counts.uploadedBytes += pixels.byteLength;
      return;
    }
    const { localUri } = pixels as { localUri?: string };
    if (!localUri?.startsWith('file://')) {
      throw new Error(`expo-gl reads only file URIs, but localUri is ${localUri}`);
    }
    getBoundTexture().localUri = localUri;
    record.counts.uploadedBytes += getBoundTexture().sizeBytes ?? 0;
  };

  return {
    activeTexture: (unit: number) => {
      activeUnit = unit;
    },
    bindTexture: (_target: number, texture: GlObject) => {
      texturesByUnit.set(activeUnit, texture);
    },
    texStorage2D: (
      _target: number,
      levelCount: number,
      _format: number,
      width: number,
      height: number,
    ) => {
      const mipmapFactor = (1 - 0.25 ** levelCount) / 0.75;
      getBoundTexture().sizeBytes = Math.round(BYTES_PER_TEXEL * width * height * mipmapFactor);
    },
    texImage2D: uploadPixels,
    texSubImage2D: uploadPixels,
    bufferData: (_target: number, data: ArrayBufferView) => {
      record.counts.uploadedBytes += data.byteLength;
    },
    bufferSubData: (
      _target: number,
      _offset: number,
      data: ArrayBufferView,
      srcOffset?: number,
    ) => {
      if (srcOffset !== undefined)
        throw new Error('expo-gl ignores srcOffset and length in bufferSubData');
      record.counts.uploadedBytes += data.byteLength;
    },
  };
};
