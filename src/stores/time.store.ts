import { create } from 'zustand';

import type { Playback, PlaybackSpeed, TimeState } from '@/types/time';

interface TimeStore extends TimeState {
  /** Null while time is live or stands still. */
  playback: Playback | null;
  playbackSpeed: PlaybackSpeed;
}

export const useTimeStore = create<TimeStore>(() => ({
  live: true,
  utc: new Date(0).toISOString(),
  playback: null,
  playbackSpeed: 'tenMinutes',
}));
