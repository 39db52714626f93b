import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';

/** The selected tab has the filled icon, and the others its outline. */
export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.sky', icon: 'star-four-points' },
  { routeName: 'tonight', href: '/tonight', labelKey: 'tabs.tonight', icon: 'calendar-clock' },
  { routeName: 'places', href: '/places', labelKey: 'tabs.places', icon: 'map-marker' },
  { routeName: 'settings', href: '/settings', labelKey: 'tabs.settings', icon: 'cog' },
] as const;

interface TabBarProps {
  selectedRouteName?: string;
  onSelect: (routeName: string) => void;
}

/** A bottom bar in portrait and a rail in landscape. It floats, so the sky keeps the whole screen. */
export const TabBar = ({ selectedRouteName, onSelect }: TabBarProps): ReactElement => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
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
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            className="flex-1 items-center justify-center gap-0.5"
            onPress={() => onSelect(routeName)}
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
