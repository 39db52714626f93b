import { useReducedMotion } from 'react-native-reanimated';

import { useSettingsStore } from '@/stores/settings.store';

interface StackOptions {
  headerShown: boolean;
  animation: 'none' | 'default';
  autoHideHomeIndicator: boolean;
}

/** Screen options for every stack navigator. */
export const useStackOptions = (): StackOptions => {
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  // The system shades its transitions in colors that the app cannot set.
  const animation = useReducedMotion() || isNightMode ? 'none' : 'default';
  return { headerShown: false, animation, autoHideHomeIndicator: isNightMode };
};
