import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { toggleLayer, toggleNightMode } from '@/actions/settings';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { Typography } from '@/components/Typography';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useScrollProps } from '@/hooks/useScrollProps';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/stores/settings.store';
import { LAYER_NAMES, type LayerName } from '@/types/settings';

const LAYER_ICONS: Record<LayerName, IconName> = {
  lines: 'vector-polyline',
  art: 'horse-variant',
  labels: 'tag-text-outline',
  planets: 'orbit',
  milkyWay: 'blur',
  atmosphere: 'weather-sunset',
  grid: 'web',
  horizon: 'image-filter-hdr',
};

interface BarItemProps extends Omit<TouchableProps, 'children' | 'className'> {
  icon: IconName;
  name: string;
  isOn?: boolean;
}

/** An item that is on has a capsule around its icon, so the state needs no hue. */
const BarItem = ({ icon, name, isOn = false, ...touchableProps }: BarItemProps): ReactElement => (
  <Touchable className="items-center gap-0.5 px-0.5 py-1" {...touchableProps}>
    <View
      className={`h-6 w-11 items-center justify-center rounded-full border ${isOn ? 'border-accent/40 bg-primary/40' : 'border-accent/0 bg-primary/0'}`}
    >
      <Icon name={icon} color={isOn ? 'accent' : 'muted'} sizePt={17} />
    </View>
    <Typography variant="tiny" color={isOn ? 'foreground' : 'muted'}>
      {name}
    </Typography>
  </Touchable>
);

export const ToggleBar = ({ onCollapse }: { onCollapse: () => void }): ReactElement => {
  const { t } = useTranslation('sky');
  const { storage } = useServices();
  const scrollProps = useScrollProps();
  const layers = useSettingsStore((settings) => settings.layers);
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  const isLandscape = useIsLandscape();

  const renderSwitch = (
    key: LayerName | 'nightMode',
    icon: IconName,
    isOn: boolean,
    onPress: () => void,
  ): ReactElement => (
    <BarItem
      key={key}
      role="switch"
      aria-checked={isOn}
      aria-label={t(`switches.${key}.label`)}
      name={t(`switches.${key}.name`)}
      icon={icon}
      isOn={isOn}
      onPress={onPress}
    />
  );

  const items = [
    ...LAYER_NAMES.map((name) =>
      renderSwitch(name, LAYER_ICONS[name], layers[name], () => toggleLayer(storage, name)),
    ),
    renderSwitch('nightMode', 'weather-night', isNightMode, () => toggleNightMode(storage)),
    <BarItem
      key="hide"
      aria-expanded
      aria-label={t('hideSwitches')}
      name={t('hide')}
      icon="chevron-down"
      onPress={onCollapse}
    />,
  ];
  const columnCount = isLandscape ? items.length : items.length / 2;

  // Five columns fit a 360 pt screen. With larger text they widen, and the bar scrolls.
  return (
    <View className="overflow-hidden rounded-xl border border-hairline bg-surface/80 py-1">
      <ScrollView horizontal contentContainerClassName="grow px-0.5" {...scrollProps}>
        {Array.from({ length: columnCount }, (_, columnIndex) => (
          <View key={columnIndex} className="grow">
            {items.filter((_item, itemIndex) => itemIndex % columnCount === columnIndex)}
          </View>
        ))}
      </ScrollView>
    </View>
  );
};
