import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from './useIsLandscape';

const BAR_HEIGHT_PT = 56;
const RAIL_WIDTH_PT = 76;

/** Returns the space that the tab bar covers, with its safe area. It lies over the screens. */
export const useTabBarInsets = (): { left: number; bottom: number } => {
  const insets = useSafeAreaInsets();
  return useIsLandscape()
    ? { left: RAIL_WIDTH_PT + insets.left, bottom: 0 }
    : { left: 0, bottom: BAR_HEIGHT_PT + insets.bottom };
};
