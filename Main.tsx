import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { GLView } from 'expo-gl';

import { createApp } from '@/createApp';
import { expoAssetSource } from '@/services/adapters/expoAssetSource';
import { expoClock } from '@/services/adapters/expoClock';
import { expoLocationSource } from '@/services/adapters/expoLocationSource';
import { expoScreenRotationSource } from '@/services/adapters/expoScreenRotationSource';
import { expoSensorSource } from '@/services/adapters/expoSensorSource';
import { expoWakeLock } from '@/services/adapters/expoWakeLock';
import { nativeScreenReader } from '@/services/adapters/nativeScreenReader';
import type { Services } from '@/services/services';

const deviceServices: Services = {
  assets: expoAssetSource,
  clock: expoClock,
  GlView: GLView,
  location: expoLocationSource,
  screenReader: nativeScreenReader,
  screenRotation: expoScreenRotationSource,
  sensors: expoSensorSource,
  storage: AsyncStorage,
  wakeLock: expoWakeLock,
};

registerRootComponent(createApp(deviceServices));
