import type {
  SensorAvailability,
  SensorKind,
  SensorPlatform,
  SensorSample,
} from '@/orientation/sensorSample';

export interface SensorSource {
  /** Determines the accelerometer's sign and the expected gyroscope bias. */
  platform: SensorPlatform;
  /** Never rejects: a sensor that cannot be queried is unavailable. */
  getAvailability(): Promise<SensorAvailability>;
  /** Delivers raw samples at about 60 Hz until the returned function is called. */
  subscribe(kind: SensorKind, onSample: (sample: SensorSample) => void): () => void;
}
