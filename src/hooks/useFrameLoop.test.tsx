import { renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useFrameLoop } from './useFrameLoop';

/** Returns the frames of the third second. Every third tick reaches JavaScript `delayMs` late. */
const countFramesPerSecond = (refreshRateHz, delayMs) => {
  const requestFrame = jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0);
  const onFrame = jest.fn();
  AppState.currentState = 'active';
  renderHook(() => useFrameLoop(true, onFrame));
  for (let tickIndex = 0; tickIndex < 3 * refreshRateHz; tickIndex += 1) {
    if (tickIndex === 2 * refreshRateHz) onFrame.mockClear();
    const [handleTick] = requestFrame.mock.lastCall;
    handleTick((tickIndex * 1000) / refreshRateHz + (tickIndex % 3 === 0 ? delayMs : 0));
  }
  return onFrame.mock.calls.length;
};

it.each([
  [60, 8],
  [90, 2],
])('draws every tick at %i Hz, although some are %i ms late', (refreshRateHz, delayMs) => {
  expect(countFramesPerSecond(refreshRateHz, delayMs)).toBe(refreshRateHz);
});

it('draws every other tick at 120 Hz', () => {
  expect(countFramesPerSecond(120, 1)).toBe(60);
});
