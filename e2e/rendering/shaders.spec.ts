import { ALL_LAYERS, STAR_KEYS } from '../../dev/testing/skyScene';
import { measureDistance } from './support/picture';
import { expect, test } from './support/test';

const PROGRAM_COUNT = 10;
/** The limit of Apple's GPUs. Those of Android phones allow as much or more. */
const MAX_POINT_SIZE_PX = 511;

let sources: string[];

// Chromium validates each shader as GLSL ES 3.00, and `render` rejects if one fails.
test.beforeAll(async ({ sky }) => {
  await sky.render({ layers: ALL_LAYERS });
  sources = await sky.getShaderSources();
});

const findMatches = (pattern: RegExp) => sources.flatMap((source) => [...source.matchAll(pattern)]);

test('every shader is GLSL ES 3.00 with high precision', () => {
  expect(sources).toHaveLength(2 * PROGRAM_COUNT);
  for (const source of sources) {
    expect(source).toMatch(/^#version 300 es\n/);
    expect(source).toContain('precision highp float;');
    expect(source).not.toMatch(/(mediump|lowp) (float|vec|mat|int)/);
  }
});

test('no smoothstep has reversed edges, which GLSL leaves undefined', () => {
  const calls = findMatches(/smoothstep\((-?[\d.]+), (-?[\d.]+),/g);
  expect(calls.length).toBeGreaterThan(0);
  expect(
    calls.filter(([, low, high]) => Number(low) >= Number(high)).map(([call]) => call),
  ).toEqual([]);
});

test('every pow has a positive literal as its base, since a negative base is undefined', () => {
  expect(findMatches(/\bpow\((?![\d.]+,).*/g).map(([call]) => call)).toEqual([]);
});

test('the largest star fits the point size limit of phones', async ({ sky }) => {
  const pixelRatio = 4;
  const scene = {
    center: STAR_KEYS.sirius,
    fovDeg: 20,
    widthPt: 160,
    heightPt: 160,
    layers: [],
    magLimit: -1,
  };
  const picture = await sky.render({ ...scene, pixelRatio });
  const litPixels = picture.listPixels().filter(({ brightness }) => brightness > 0);
  const radiusPt = litPixels.reduce(
    (max, pixel) => Math.max(max, measureDistance(pixel, picture.center)),
    0,
  );
  expect(radiusPt).toBeGreaterThan(10);
  expect(2 * radiusPt * pixelRatio).toBeLessThan(MAX_POINT_SIZE_PX / 2);
});
