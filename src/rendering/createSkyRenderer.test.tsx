import { computeLevelView } from '@/camera/levelView';
import { loadCatalog } from '@/catalog/loadCatalog';
import { DAY_MS } from '@/helpers/timeUnits';

import { createFileTextures } from '../../dev/gl/createFileTextures';
import { createNativeGlContext } from '../../dev/gl/createNativeGlContext';
import { readDataAsset } from '../../dev/nodeAssets';
import { ALL_LAYERS, resolveScene, SKY_STRINGS, STAR_KEYS } from '../../dev/testing/skyScene';
import { createSkyRenderer } from './createSkyRenderer';

const TICKS_PER_SECOND = 60;
const TICK_MS = 1000 / TICKS_PER_SECOND;
const FULL_SCENE = {
  layers: ALL_LAYERS,
  labelDensity: 'all',
  center: 'body:jupiter',
  selectedKey: 'body:jupiter',
};

let catalog;
let textures;
beforeAll(async () => {
  [catalog, textures] = await Promise.all([loadCatalog(readDataAsset), createFileTextures()]);
  // The GPU probe then measures no time, however busy the machine is.
  jest.useFakeTimers();
});

/** Draws the first frame on a context that is limited to what expo-gl implements on a phone. */
const startRenderer = (options) => {
  const gl = createNativeGlContext();
  const scene = resolveScene(catalog, { isMotionReduced: false, ...options });
  const renderer = createSkyRenderer({ gl, catalog, textures, strings: SKY_STRINGS, ...scene });
  renderer.renderFrame(scene.frame);
  gl.takeCounts();

  let frameTimeMs = 0;
  /** Returns the counts of each tick. */
  const runTicks = (tickCount, getChanges = () => ({}), intervalMs = TICK_MS) =>
    Array.from({ length: tickCount }, (_, tick) => {
      frameTimeMs += intervalMs;
      renderer.renderFrame({ ...scene.frame, frameTimeMs, ...getChanges(tick + 1, scene.frame) });
      return gl.takeCounts();
    });
  const listTextures = () => [...gl.record.liveObjects].filter(({ localUri }) => localUri);
  return { gl, renderer, scene, runTicks, listTextures };
};

const turnView = (tick) => ({
  viewToHorizontal: computeLevelView({ altitudeDeg: 40, azimuthDeg: 90 + tick }),
});
const playDayPerSecond = (tick, { utcMs }) => ({
  utcMs: utcMs + (tick * DAY_MS) / TICKS_PER_SECOND,
});
const runLiveClock = (tick, { utcMs }) => ({ utcMs: utcMs + tick * TICK_MS });
/** Stays within a third of a point of the default scene's view. */
const addSensorNoise = (tick) => ({
  viewToHorizontal: computeLevelView({
    altitudeDeg: 35 + 0.04 * Math.sin(tick),
    azimuthDeg: 170 + 0.04 * Math.cos(3 * tick),
  }),
});

const sumBy = (items, name) => items.reduce((sum, item) => sum + item[name], 0);

describe.each([
  ['turning', turnView],
  ['playing a day a second', playDayPerSecond],
])('with every layer on, %s', (_, getChanges) => {
  let gl;
  let ticks;
  beforeAll(() => {
    const started = startRenderer(FULL_SCENE);
    gl = started.gl;
    ticks = started.runTicks(2.5 * TICKS_PER_SECOND, getChanges);
  });

  it('presents every frame', () => {
    expect(sumBy(ticks, 'presentedFrameCount')).toBe(ticks.length);
    expect(gl.record.unpresentedDrawCount).toBe(0);
  });

  it('makes at most 16 draws and 250 GL calls a frame', () => {
    expect(Math.max(...ticks.map(({ drawCount }) => drawCount))).toBeLessThanOrEqual(16);
    expect(Math.max(...ticks.map(({ callCount }) => callCount))).toBeLessThanOrEqual(250);
  });

  it('uploads at most 4 kB a frame on average', () => {
    expect(sumBy(ticks, 'uploadedBytes') / ticks.length).toBeLessThanOrEqual(4000);
  });

  it('blocks only for the GPU probe, once a second', () => {
    const blockingFrames = ticks
      .map(({ blockingCalls }) => blockingCalls)
      .filter((calls) => calls.length > 0);
    expect(blockingFrames).toEqual([
      ['flushEXP', 'flushEXP'],
      ['flushEXP', 'flushEXP'],
    ]);
  });
});

describe('a still view', () => {
  it('makes no GL call in manual time, even with sensor noise', () => {
    const ticks = startRenderer({}).runTicks(10 * TICKS_PER_SECOND, addSensorNoise);
    expect(sumBy(ticks, 'callCount')).toBe(0);
  });

  it('draws every two seconds in live time', () => {
    const ticks = startRenderer(FULL_SCENE).runTicks(10 * TICKS_PER_SECOND, runLiveClock);
    expect(sumBy(ticks, 'presentedFrameCount')).toBe(5);
  });

  it.each([
    ['setState', ({ state }) => ({ ...state, layers: { ...state.layers, grid: true } })],
    ['setViewport', () => ({ widthPt: 800, heightPt: 400, pixelRatio: 1 })],
    ['resumeRendering', () => undefined],
  ])('draws at once after %s, and is at rest again within a second', (methodName, getArgument) => {
    const { renderer, scene, runTicks } = startRenderer({});
    renderer[methodName](getArgument(scene));
    const ticks = runTicks(TICKS_PER_SECOND);
    expect([ticks[0].presentedFrameCount, ticks.at(-1).presentedFrameCount]).toEqual([1, 0]);
  });
});

it('replaces the Milky Way with the small texture after 3 s of slow frames', () => {
  const { runTicks, listTextures } = startRenderer({});
  const listMilkyWayFiles = () =>
    listTextures().flatMap(({ localUri }) => localUri.match(/milkyWay\w*/g) ?? []);
  runTicks(58, turnView, 50);
  expect(listMilkyWayFiles()).toEqual(['milkyWay']);
  runTicks(3, turnView, 50);
  expect(listMilkyWayFiles()).toEqual(['milkyWayLow']);
});

it('keeps its four textures within 72 MB', () => {
  const uploadedTextures = startRenderer(FULL_SCENE).listTextures();
  expect(uploadedTextures).toHaveLength(4);
  expect(sumBy(uploadedTextures, 'sizeBytes')).toBeLessThanOrEqual(72e6);
});

it('frees its GPU resources on dispose', () => {
  const { gl, renderer, runTicks } = startRenderer(FULL_SCENE);
  runTicks(30, (tick) => turnView(4 * tick));
  renderer.dispose();
  // three keeps one empty 1 × 1 texture for each of the four texture targets of a context.
  expect([...gl.record.liveObjects]).toEqual(Array(4).fill({ kind: 'Texture' }));
});

it('uploads the same textures again to a recreated context', () => {
  const first = startRenderer(FULL_SCENE);
  const expectedTextures = first.listTextures();
  first.renderer.dispose();
  expect(startRenderer(FULL_SCENE).listTextures()).toEqual(expectedTextures);
});

it('picks from the frame that it drew last', () => {
  const { renderer } = startRenderer({ center: STAR_KEYS.sirius });
  expect(renderer.pickObject(200, 400)).toMatchObject({ name: 'Sirius' });
});
