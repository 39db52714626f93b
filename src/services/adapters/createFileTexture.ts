import { DataTexture, LinearFilter, type Texture } from 'three';

/** expo-gl decodes the file itself when it gets `{ localUri }` in place of pixel data. */
export const createFileTexture = (localUri: string, widthPx: number, heightPx: number): Texture => {
  const texture = new DataTexture({ localUri } as never, widthPx, heightPx);
  texture.minFilter = LinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
};
