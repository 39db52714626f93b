import type { GLViewProps } from 'expo-gl';
import type { ComponentType } from 'react';

import type { AssetSource } from './assetSource';
import type { Clock } from './clock';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationSource } from './locationSource';
import type { ScreenReader } from './screenReader';
import type { ScreenRotationSource } from './screenRotationSource';
import type { SensorSource } from './sensorSource';
import type { WakeLock } from './wakeLock';

export type GlViewProps = Pick<GLViewProps, 'msaaSamples' | 'onContextCreate' | 'style'>;

/** Everything that the app needs from the device. An entry point hands it to `createApp`. */
export interface Services {
  assets: AssetSource;
  clock: Clock;
  GlView: ComponentType<GlViewProps>;
  location: LocationSource;
  screenReader: ScreenReader;
  screenRotation: ScreenRotationSource;
  sensors: SensorSource;
  storage: KeyValueStorage;
  wakeLock: WakeLock;
}
