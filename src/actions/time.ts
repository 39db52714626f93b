import {
  addDays,
  addHours,
  clampTime,
  type DateTimeFields,
  replaceDateTimeFields,
} from '@/helpers/timeSteps';
import { MINUTE_MS } from '@/helpers/timeUnits';
import type { Clock } from '@/services/clock';
import { useTimeStore } from '@/stores/time.store';
import type { SkyObject } from '@/types/catalog';
import { PLAYBACK_RATES, type PlaybackDirection, type PlaybackSpeed } from '@/types/time';

import { slewToObject } from './selection';
import { closeSheet } from './sheets';

/** Returns the time that the sky is drawn for. It writes no store, so each frame can call it. */
export const getSkyUtcMs = (clock: Clock): number => {
  const { live, utc, playback, playbackSpeed } = useTimeStore.getState();
  if (live) return clock.getNowMs();
  if (!playback) return Date.parse(utc);
  const elapsedMs = clock.getNowMs() - playback.startedAtMs;
  const rate = playback.direction * PLAYBACK_RATES[playbackSpeed];
  return clampTime(Date.parse(utc) + elapsedMs * rate, playback.timeZone);
};

const getSkyUtc = (clock: Clock): string => new Date(getSkyUtcMs(clock)).toISOString();

export const returnToLiveTime = (): void => useTimeStore.setState({ live: true, playback: null });

/** Stops time at `utcMs`, limited to the supported years in `timeZone`. */
export const setManualTime = (utcMs: number, timeZone: string): void => {
  const utc = new Date(clampTime(utcMs, timeZone)).toISOString();
  useTimeStore.setState({ live: false, utc, playback: null });
};

/** The supported years begin and end at different instants in each zone. */
export const clampManualTime = (clock: Clock, timeZone: string): void => {
  if (!useTimeStore.getState().live) setManualTime(getSkyUtcMs(clock), timeZone);
};

export const stepMinutes = (clock: Clock, minuteCount: number, timeZone: string): void =>
  setManualTime(getSkyUtcMs(clock) + minuteCount * MINUTE_MS, timeZone);

export const stepHours = (clock: Clock, hourCount: number, timeZone: string): void =>
  setManualTime(addHours(getSkyUtcMs(clock), hourCount), timeZone);

export const stepDays = (clock: Clock, dayCount: number, timeZone: string): void =>
  setManualTime(addDays(getSkyUtcMs(clock), dayCount, timeZone), timeZone);

export const changeDateTime = (
  clock: Clock,
  changes: Partial<DateTimeFields>,
  timeZone: string,
): void => setManualTime(replaceDateTimeFields(getSkyUtcMs(clock), changes, timeZone), timeZone);

/** Stops time at `utcMs` and turns the view to `object`, with no sheet over it. */
export const showObjectAtTime = (object: SkyObject, utcMs: number, timeZone: string): void => {
  setManualTime(utcMs, timeZone);
  closeSheet('object');
  slewToObject(object);
};

export const startPlayback = (clock: Clock, direction: PlaybackDirection, timeZone: string): void =>
  useTimeStore.setState({
    live: false,
    utc: getSkyUtc(clock),
    playback: { startedAtMs: clock.getNowMs(), direction, timeZone },
  });

export const pausePlayback = (clock: Clock): void => {
  if (!useTimeStore.getState().playback) return;
  useTimeStore.setState({ utc: getSkyUtc(clock), playback: null });
};

/** A running playback continues from its present time. */
export const setPlaybackSpeed = (clock: Clock, playbackSpeed: PlaybackSpeed): void =>
  useTimeStore.setState(({ playback }) => ({
    playbackSpeed,
    utc: getSkyUtc(clock),
    playback: playback && { ...playback, startedAtMs: clock.getNowMs() },
  }));
