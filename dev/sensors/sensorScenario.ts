import * as v from 'valibot';

import type { SensorKind, SensorPlatform } from '@/orientation/sensorSample';
import type { GeoPosition } from '@/types/place';

export const SENSOR_SETS = {
  all: ['gyroscope', 'accelerometer', 'magnetometer'],
  'no-gyroscope': ['accelerometer', 'magnetometer'],
  'no-magnetometer': ['gyroscope', 'accelerometer'],
  none: [],
} satisfies Record<string, SensorKind[]>;

type SensorSetName = keyof typeof SENSOR_SETS;

export interface SensorScenario {
  /** With `startUtcMs`, determines the simulated magnetic field. */
  position: GeoPosition;
  startUtcMs: number;
  availableSensors: SensorSetName;
  altitudeDeg: number;
  azimuthDeg: number;
  /** Counterclockwise from portrait. The screen rotation follows it. */
  rollDeg: number;
  yawRateDegPerS: number;
  /** The compass reports the true azimuth plus this angle. */
  headingErrorDeg: number;
  /** Multiplies the intensity of the simulated field. */
  fieldScale: number;
  /** The sensors are reported as available, but deliver nothing. */
  silent: boolean;
  /** The signs of the samples. For a recording, the platform that it was made on. */
  sensorPlatform: SensorPlatform;
  /** A samples CSV file to replay instead of the simulator. */
  recordingUrl?: string;
}

export const NumberSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));

/** Parses the sensor parameters of the preview's URL query. */
export const SENSOR_QUERY_ENTRIES = {
  availableSensors: v.optional(v.picklist(Object.keys(SENSOR_SETS) as SensorSetName[]), 'all'),
  altitudeDeg: v.optional(NumberSchema, '30'),
  azimuthDeg: v.optional(NumberSchema, '180'),
  rollDeg: v.optional(NumberSchema, '0'),
  yawRateDegPerS: v.optional(NumberSchema, '0'),
  headingErrorDeg: v.optional(NumberSchema, '0'),
  fieldScale: v.optional(NumberSchema, '1'),
  silent: v.pipe(
    v.optional(v.picklist(['true', 'false']), 'false'),
    v.transform((text) => text === 'true'),
  ),
  sensorPlatform: v.optional(v.picklist(['ios', 'android']), 'android'),
  recordingUrl: v.optional(v.string()),
};
