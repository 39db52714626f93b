export interface GlCounts {
  callCount: number;
  drawCount: number;
  uploadedBytes: number;
  /** Calls of `endFrameEXP`. */
  presentedFrameCount: number;
  /** Names of the calls that wait for the GL thread, in order. */
  blockingCalls: string[];
}

export interface GlObject {
  /** `Buffer`, `Texture`, `Program` and so on. */
  kind: string;
  /** Of a texture, with its mipmaps. */
  sizeBytes?: number;
  /** The file that a texture was uploaded from. */
  localUri?: string;
  /** Of a shader. */
  source?: string;
  /** Of a program: the vertex shader, then the fragment shader. */
  shaders?: GlObject[];
}

/** What has been done with a context. */
export interface GlRecord {
  counts: GlCounts;
  /** Created and not yet deleted. */
  liveObjects: Set<GlObject>;
  /** Draws since the last `endFrameEXP`, which a phone would not show. */
  unpresentedDrawCount: number;
}

export type GlMethods = Record<string, (...args: never[]) => unknown>;

export const createGlCounts = (): GlCounts => ({
  callCount: 0,
  drawCount: 0,
  uploadedBytes: 0,
  presentedFrameCount: 0,
  blockingCalls: [],
});
