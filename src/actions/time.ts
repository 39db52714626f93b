import { clampTime } from '@/helpers/timeSteps';
import type { Clock } from '@/services/clock';
import { useTimeStore } from '@/stores/time.store';
import { PLAYBACK_RATES } from '@/types/time';

/** Returns the time that the sky is drawn for. It writes no store, so each frame can call it. */
export const getSkyUtcMs = (clock: Clock): number => {
  const { live, utc, playback, playbackSpeed } = useTimeStore.getState();
  if (live) return clock.getNowMs();
  if (!playback) return Date.parse(utc);
  const elapsedMs = clock.getNowMs() - playback.startedAtMs;
  const rate = playback.direction * PLAYBACK_RATES[playbackSpeed];
  return clampTime(Date.parse(utc) + elapsedMs * rate, playback.timeZone);
};

export const returnToLiveTime = (): void => useTimeStore.setState({ live: true, playback: null });

export const pausePlayback = (clock: Clock): void => {
  if (!useTimeStore.getState().playback) return;
  useTimeStore.setState({ utc: new Date(getSkyUtcMs(clock)).toISOString(), playback: null });
};
