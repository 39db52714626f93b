import { TabSlot, type TabSlotProps, useTabsWithTriggers } from 'expo-router/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useAppState';
import { useLocationUpdates } from '@/hooks/useLocationUpdates';
import { LoadingScreen } from '@/screens/LoadingScreen';
import { useSkyDataStore } from '@/stores/skyData.store';

import { TabBar, TABS } from './TabBar';
import { TabScene } from './TabScene';

const TRIGGERS = TABS.map(({ routeName, href }) => ({
  type: 'internal' as const,
  name: routeName,
  href,
}));

const renderScene: TabSlotProps['renderFn'] = ({ route, render }, { isFocused, loaded }) =>
  loaded ? (
    <TabScene isSky={route.name === 'index'} isFocused={isFocused}>
      {render()}
    </TabScene>
  ) : null;

export const TabsLayout = (): ReactElement => {
  const isSkyReady = useSkyDataStore((skyData) => skyData.stage === 'ready');
  const isInBackground = useAppState() === 'background';
  const { state, navigation, NavigationContent } = useTabsWithTriggers({ triggers: TRIGGERS });
  useLocationUpdates(isSkyReady && !isInBackground);

  return (
    <View className="flex-1">
      {/* Flattening this view once it is shown would reattach the GL view, and destroy its context. */}
      <View aria-hidden={!isSkyReady} collapsable={false} className="flex-1">
        <NavigationContent>
          <TabSlot detachInactiveScreens={false} renderFn={renderScene} />
          <TabBar
            selectedRouteName={state.routes[state.index]?.name}
            onSelect={(routeName) => navigation.navigate(routeName)}
          />
        </NavigationContent>
      </View>
      {/* The sky draws its first frame behind the loading screen. */}
      {!isSkyReady && <LoadingScreen />}
    </View>
  );
};
