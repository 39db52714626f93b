import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { ClockPreferences } from '@/services/clock';

import { useServices } from './useServices';

/** The preferences change only while the app is not in front. */
export const useClockPreferences = (): ClockPreferences => {
  const { clock } = useServices();
  const [preferences, setPreferences] = useState(() => clock.getPreferences());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setPreferences(clock.getPreferences());
    });
    return () => subscription.remove();
  }, [clock]);
  return preferences;
};
