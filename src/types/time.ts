/** Session only. */
export interface TimeState {
  live: boolean;
  /** The manual time, in ISO 8601. Unused while `live` is true. */
  utc: string;
}

/** Seconds of sky time per real second, by name. */
export const PLAYBACK_RATES = { minute: 60, tenMinutes: 600, hour: 3600, day: 86_400 };

export type PlaybackSpeed = keyof typeof PLAYBACK_RATES;

/** 1 plays forward and -1 in reverse. */
export type PlaybackDirection = 1 | -1;

/** Manual time in motion. It started from `TimeState.utc`. */
export interface Playback {
  /** The real time at which it started. */
  startedAtMs: number;
  direction: PlaybackDirection;
  /** The zone in which it stops at the end of the supported years. */
  timeZone: string;
}
