import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import type { SensorSource } from '../sensorSource';

const platform = Platform.OS === 'ios' ? 'ios' : 'android';

const SENSORS = { gyroscope: Gyroscope, accelerometer: Accelerometer, magnetometer: Magnetometer };

/**
 * Android drops events until more than the interval has passed, so a 200 Hz sensor gives 66 Hz at
 * 14 ms but only 50 Hz at 16 ms.
 */
const UPDATE_INTERVAL_MS = { ios: 1000 / 60, android: 14 }[platform];

/** On iOS, `Magnetometer` reports whether device motion is available, not the magnetometer. */
const MAGNETOMETER_PROBE = { ios: MagnetometerUncalibrated, android: Magnetometer }[platform];

const checkAvailability = (sensor: { isAvailableAsync(): Promise<boolean> }): Promise<boolean> =>
  sensor.isAvailableAsync().catch(() => false);

export const expoSensorSource: SensorSource = {
  platform,

  getAvailability: async () => ({
    gyroscope: await checkAvailability(Gyroscope),
    accelerometer: await checkAvailability(Accelerometer),
    magnetometer: await checkAvailability(MAGNETOMETER_PROBE),
  }),

  subscribe: (kind, onSample) => {
    const sensor = SENSORS[kind];
    sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = sensor.addListener(({ timestamp, x, y, z }) =>
      onSample({ kind, timestampS: timestamp, x, y, z }),
    );
    return () => subscription.remove();
  },
};
