export const SENSOR_KINDS = ['gyroscope', 'accelerometer', 'magnetometer'] as const;

export type SensorKind = (typeof SENSOR_KINDS)[number];
export type SensorAvailability = Record<SensorKind, boolean>;
export type SensorPlatform = 'ios' | 'android';

/** How far the device is turned counterclockwise from portrait while the interface is upright. */
export type ScreenRotationDeg = 0 | 90 | 180 | 270;

/**
 * A reading in the platform's own signs, in rad/s, g or µT. The device frame is x right, y to the
 * top edge and z out of the screen, whatever the screen rotation.
 */
export interface SensorSample {
  kind: SensorKind;
  /** The sensors' clock has an arbitrary origin, and cannot be compared with other clocks. */
  timestampS: number;
  x: number;
  y: number;
  z: number;
}

/** Multiplies a raw accelerometer sample so that it points up at rest. */
export const ACCELEROMETER_SIGNS: Record<SensorPlatform, number> = { ios: -1, android: 1 };

/** A longer interval between samples is a gap. It is three periods of the slowest rate, 5 Hz. */
export const MAX_SAMPLE_INTERVAL_S = 0.6;

/** Below the minimum, the direction is noise. The maximum exceeds the range of phone sensors. */
const MAGNITUDE_RANGES: Record<SensorKind, { min: number; max: number }> = {
  gyroscope: { min: 0, max: 100 },
  accelerometer: { min: 0.01, max: 50 },
  magnetometer: { min: 3, max: 10_000 },
};

/** False for NaN, infinity, and the zero field that iOS sends before it has calibrated. */
export const isValidSample = ({ kind, timestampS, x, y, z }: SensorSample): boolean => {
  const magnitude = Math.sqrt(x * x + y * y + z * z);
  const { min, max } = MAGNITUDE_RANGES[kind];
  return Number.isFinite(timestampS) && magnitude >= min && magnitude <= max;
};
