import { useSettingsStore } from '@/stores/settings.store';
import { selectCanTrack, useTrackingStore } from '@/stores/tracking.store';
import { useViewStore } from '@/stores/view.store';

/** `unavailable` is manual mode that missing or silent sensors force. */
export type TrackingMode = 'tracking' | 'paused' | 'manual' | 'unavailable';

export const useTrackingMode = (): TrackingMode => {
  const canTrack = useTrackingStore(selectCanTrack);
  const viewMode = useSettingsStore((settings) => settings.viewMode);
  const isPaused = useViewStore((view) => view.isTrackingPaused);
  if (!canTrack) return 'unavailable';
  if (viewMode === 'manual') return 'manual';
  return isPaused ? 'paused' : 'tracking';
};
