import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);
