import { useIsFocused } from 'expo-router';

import { useAppState } from './useAppState';

/** For components of the Sky tab. False on another tab, under a system dialog or in the background. */
export const useIsSkyVisible = (): boolean => {
  const isFocused = useIsFocused();
  return useAppState() === 'active' && isFocused;
};
