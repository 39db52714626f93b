import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppState } from '@/hooks/useAppState';
import { useLocationUpdates } from '@/hooks/useLocationUpdates';
import { useTabBarInsets } from '@/hooks/useTabBarInsets';
import { LoadingScreen } from '@/screens/LoadingScreen';
import { useSkyDataStore } from '@/stores/skyData.store';

import { TabBar } from './TabBar';

export const TabsLayout = (): ReactElement => {
  const isSkyReady = useSkyDataStore((skyData) => skyData.stage === 'ready');
  const isInBackground = useAppState() === 'background';
  const { left, bottom } = useTabBarInsets();
  const insetOptions = { sceneStyle: { paddingLeft: left, paddingBottom: bottom } };
  useLocationUpdates(isSkyReady && !isInBackground);

  return (
    <View className="flex-1">
      <View aria-hidden={!isSkyReady} className="flex-1">
        <Tabs
          // Android destroys the GL context of a detached screen.
          detachInactiveScreens={false}
          screenOptions={{ headerShown: false }}
          tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
        >
          <Tabs.Screen name="index" />
          <Tabs.Screen name="tonight" options={insetOptions} />
          <Tabs.Screen name="places" options={insetOptions} />
          <Tabs.Screen name="settings" options={insetOptions} />
        </Tabs>
      </View>
      {/* The sky draws its first frame behind the loading screen. */}
      {!isSkyReady && <LoadingScreen />}
    </View>
  );
};
