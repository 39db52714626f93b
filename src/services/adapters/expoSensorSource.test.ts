import { Accelerometer, Gyroscope, Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { expoSensorSource } from './expoSensorSource';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return {
    Accelerometer: createSensor(),
    Gyroscope: createSensor(),
    Magnetometer: createSensor(),
    MagnetometerUncalibrated: createSensor(),
  };
});

it('names the platform whose signs the samples have', () => {
  expect(expoSensorSource.platform).toBe(Platform.OS);
});

describe.each([
  ['gyroscope', Gyroscope],
  ['accelerometer', Accelerometer],
  ['magnetometer', Magnetometer],
])('%s', (kind, sensor) => {
  it('delivers raw values with the sensor timestamp', () => {
    const onSample = jest.fn();
    expoSensorSource.subscribe(kind, onSample);
    sensor.addListener.mock.lastCall[0]({ x: 1, y: 2, z: -3, timestamp: 40.5 });
    expect(onSample).toHaveBeenCalledWith({ kind, x: 1, y: 2, z: -3, timestampS: 40.5 });
  });

  it('is asked for at least 60 samples a second', () => {
    expoSensorSource.subscribe(kind, jest.fn());
    const [intervalMs] = sensor.setUpdateInterval.mock.lastCall;
    expect(intervalMs).toBeLessThan(Platform.select({ ios: 17, android: 15 }));
  });

  it('removes its listener on unsubscribe', () => {
    expoSensorSource.subscribe(kind, jest.fn())();
    expect(sensor.addListener.mock.results.at(-1).value.remove).toHaveBeenCalledTimes(1);
  });
});

it('detects a missing magnetometer with the module that tests the hardware', async () => {
  const probe = Platform.select({ ios: MagnetometerUncalibrated, android: Magnetometer });
  probe.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await expoSensorSource.getAvailability()).toEqual({
    gyroscope: true,
    accelerometer: true,
    magnetometer: false,
  });
});

it('treats a sensor whose query fails as unavailable', async () => {
  Gyroscope.isAvailableAsync.mockRejectedValueOnce(new Error('No sensor service'));
  expect(await expoSensorSource.getAvailability()).toMatchObject({ gyroscope: false });
});
