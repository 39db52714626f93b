import { useMemo } from 'react';

import { useSettingsStore } from '@/stores/settings.store';

import { createPalette, type NightStrength, type Palette } from './palette';

export const useNightStrength = (): NightStrength =>
  useSettingsStore((settings) => (settings.nightMode ? settings.nightStrength : null));

export const usePalette = (): Palette => {
  const nightStrength = useNightStrength();
  return useMemo(() => createPalette(nightStrength), [nightStrength]);
};
