import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

/** The selected tab has the filled icon, and the others its outline. */
const TABS = [
  { routeName: 'index', labelKey: 'tabs.sky', icon: 'star-four-points' },
  { routeName: 'tonight', labelKey: 'tabs.tonight', icon: 'calendar-clock' },
  { routeName: 'places', labelKey: 'tabs.places', icon: 'map-marker' },
  { routeName: 'settings', labelKey: 'tabs.settings', icon: 'cog' },
] as const;

/** A bottom bar in portrait and a rail in landscape. It floats, so the sky keeps the whole screen. */
export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation();
  const isLandscape = useIsLandscape();
  const { left, bottom } = useTabBarInsets();

  return (
    <View
      role="tablist"
      className={`absolute bottom-0 left-0 border-hairline bg-surface ${isLandscape ? 'top-0 border-r' : 'right-0 flex-row border-t'}`}
      style={[
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
        isLandscape ? { width: left, paddingTop: insets.top } : { height: bottom },
      ]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            className="flex-1 items-center justify-center gap-0.5"
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Typography variant="tiny" color={color} maxFontSizeMultiplier={1.5}>
              {t(labelKey)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
};
