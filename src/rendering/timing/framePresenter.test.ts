import { createFramePresenter } from './framePresenter';

const TICK_MS = 1000 / 60;

beforeAll(() => jest.useFakeTimers());

/** Ticks for one second with each of `gpuTimesMs`, and returns the frames drawn in the last. */
const countFrames = (gpuTimesMs) => {
  let gpuTimeMs = 0;
  const gl = {
    finish() {},
    flushEXP: () => jest.advanceTimersByTime(gpuTimeMs),
    endFrameEXP: jest.fn(),
  };
  const presenter = createFramePresenter(gl);
  for (let tick = 0; tick < 60 * gpuTimesMs.length; tick += 1) {
    if (tick % 60 === 0) gl.endFrameEXP.mockClear();
    gpuTimeMs = gpuTimesMs[Math.floor(tick / 60)];
    if (!presenter.isGpuBusy(tick * TICK_MS)) presenter.presentFrame(tick * TICK_MS, () => {});
  }
  return gl.endFrameEXP.mock.calls.length;
};

it('draws every tick while the GPU keeps up', () => {
  expect(countFrames([10, 10, 10])).toBe(60);
});

it('submits no more frames than a slow GPU can draw', () => {
  expect(countFrames([45, 45, 45])).toBe(20);
});

it('returns to the full rate when the GPU recovers', () => {
  expect(countFrames([45, 45, 10, 10])).toBe(60);
});

it('keeps the view moving after the probe measures a stall', () => {
  expect(countFrames([10, 5000])).toBeGreaterThanOrEqual(9);
});
