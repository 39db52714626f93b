import type { KeyValueStorage } from '@/services/keyValueStorage';
import { useSettingsStore } from '@/stores/settings.store';
import { useViewStore } from '@/stores/view.store';

import { updateSettings } from './settings';

/** Holds the view without changing the stored mode. */
export const pauseTracking = (): void => useViewStore.setState({ isTrackingPaused: true });

export const resumeTracking = (storage: KeyValueStorage): void => {
  useViewStore.setState({ isTrackingPaused: false, slewTarget: null });
  if (useSettingsStore.getState().viewMode !== 'sensor')
    updateSettings(storage, { viewMode: 'sensor' });
};
