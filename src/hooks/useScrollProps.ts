import type { ScrollViewProps } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

type ScrollProps = Pick<
  ScrollViewProps,
  | 'showsVerticalScrollIndicator'
  | 'showsHorizontalScrollIndicator'
  | 'overScrollMode'
  | 'indicatorStyle'
  | 'keyboardShouldPersistTaps'
>;

/** Props for every scroll view. The system draws indicators and overscroll in its own colors. */
export const useScrollProps = (): ScrollProps => {
  const isNightMode = useSettingsStore((settings) => settings.nightMode);
  return {
    showsVerticalScrollIndicator: !isNightMode,
    showsHorizontalScrollIndicator: false,
    overScrollMode: isNightMode ? 'never' : 'auto',
    indicatorStyle: 'white',
    keyboardShouldPersistTaps: 'handled',
  };
};
