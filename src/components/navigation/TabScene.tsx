import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTabBarInsets } from '@/hooks/useTabBarInsets';

interface TabSceneProps extends PropsWithChildren {
  isSky: boolean;
  isFocused: boolean;
}

/**
 * A hidden sky is only transparent. The router's own scenes would destroy its GL context: their
 * `display: none` unmounts native views on iOS, and their `zIndex` reattaches them on Android.
 */
export const TabScene = ({ isSky, isFocused, children }: TabSceneProps): ReactElement => {
  const { left, bottom } = useTabBarInsets();
  return (
    <View
      aria-hidden={!isFocused}
      collapsable={false}
      className="absolute inset-0 bg-background"
      style={
        isSky
          ? { opacity: isFocused ? 1 : 0, pointerEvents: isFocused ? 'auto' : 'none' }
          : { display: isFocused ? 'flex' : 'none', paddingLeft: left, paddingBottom: bottom }
      }
    >
      {children}
    </View>
  );
};
