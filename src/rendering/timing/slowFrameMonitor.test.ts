import { createSlowFrameMonitor } from './slowFrameMonitor';

let monitor;
let frameTimeMs;

beforeEach(() => {
  monitor = createSlowFrameMonitor();
  frameTimeMs = 0;
  monitor.recordTick(frameTimeMs, true);
});

/** Returns whether any of the ticks reported a slow period. */
const recordTicks = (tickCount, intervalMs, isDrawn = true) =>
  Array.from({ length: tickCount }, () =>
    monitor.recordTick((frameTimeMs += intervalMs), isDrawn),
  ).includes(true);

it('reports frames of 40 ms after 3 s, and not before', () => {
  expect(recordTicks(74, 40)).toBe(false);
  expect(recordTicks(1, 40)).toBe(true);
});

it('accepts frames of 32 ms', () => {
  expect(recordTicks(300, 32)).toBe(false);
});

it('starts again after a fast frame', () => {
  expect([recordTicks(70, 40), recordTicks(1, 16), recordTicks(70, 40)]).not.toContain(true);
});

it('does not count idle time', () => {
  expect([recordTicks(100, 100, false), recordTicks(1, 100)]).not.toContain(true);
});

it('does not count one long stall as a slow period', () => {
  expect(recordTicks(1, 5000)).toBe(false);
});

it('does not count time in the background', () => {
  recordTicks(70, 40);
  monitor.reset();
  expect(recordTicks(1, 60_000)).toBe(false);
});
