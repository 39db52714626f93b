import { createNativeGlContext } from './createNativeGlContext';

it('throws on a method that expo-gl does not implement', () => {
  expect(() => createNativeGlContext().fenceSync(0, 0)).toThrow('does not implement fenceSync');
});

it('throws on a texture whose URI is an Android resource name', () => {
  const gl = createNativeGlContext();
  const pixels = { localUri: 'assets_textures_glyphs' };
  expect(() => gl.texSubImage2D(gl.TEXTURE_2D, 0, 0, 0, gl.RGBA, gl.UNSIGNED_BYTE, pixels)).toThrow(
    'only file URIs',
  );
});

it('throws on a partial buffer upload', () => {
  const gl = createNativeGlContext();
  expect(() => gl.bufferSubData(gl.ARRAY_BUFFER, 0, new Float32Array(8), 4, 4)).toThrow(
    'srcOffset',
  );
});

it('records the calls that block, and no others', () => {
  const gl = createNativeGlContext();
  gl.clear(gl.COLOR_BUFFER_BIT);
  gl.getError();
  expect(gl.takeCounts()).toMatchObject({ callCount: 2, blockingCalls: ['getError'] });
});

it('counts a draw as unpresented until endFrameEXP', () => {
  const gl = createNativeGlContext();
  gl.drawArrays(gl.POINTS, 0, 1);
  expect(gl.record.unpresentedDrawCount).toBe(1);
  gl.endFrameEXP();
  expect(gl.record.unpresentedDrawCount).toBe(0);
});
