import { MathUtils, Vector3, type Vector3Tuple } from 'three';

import type { MagneticModel } from '@/orientation/magneticModel';
import {
  ACCELEROMETER_SIGNS,
  SENSOR_KINDS,
  type SensorKind,
  type SensorPlatform,
  type SensorSample,
} from '@/orientation/sensorSample';

import { computeAttitude, type Motion } from './phoneMotion';

export interface Simulation {
  platform: SensorPlatform;
  rateHz: number;
  motion: Motion;
  /** The field around the phone, which can differ from the model that the app uses. */
  getField: (timeS: number) => MagneticModel;
  /** Bias and noise in the device frame, in the sensor's unit. */
  getSensorError?: (kind: SensorKind) => Vector3Tuple;
}

/** Returns the mean rate over one sample interval, as a gyroscope's own low-pass filter does. */
const computeRate = ({ motion, rateHz }: Simulation, timeS: number): Vector3 => {
  const before = computeAttitude(motion(timeS - 0.5 / rateHz));
  const after = computeAttitude(motion(timeS + 0.5 / rateHz));
  const { x, y, z, w } = before.invert().multiply(after);
  const axis = new Vector3(x, y, z);
  return axis.setLength(2 * Math.atan(axis.length() / w) * rateHz);
};

const computeFieldVector = (field: MagneticModel): Vector3 => {
  const declinationRad = MathUtils.degToRad(field.declinationDeg);
  const inclinationRad = MathUtils.degToRad(field.inclinationDeg);
  return new Vector3(
    Math.cos(inclinationRad) * Math.sin(declinationRad),
    Math.cos(inclinationRad) * Math.cos(declinationRad),
    -Math.sin(inclinationRad),
  ).multiplyScalar(field.intensityUt);
};

/** Returns one raw sample of each sensor, in the signs of `simulation.platform`. */
export const simulateSamples = (simulation: Simulation, timestampS: number): SensorSample[] => {
  const horizontalToDevice = computeAttitude(simulation.motion(timestampS)).invert();
  const acceleration = new Vector3(0, 0, ACCELEROMETER_SIGNS[simulation.platform]);
  const field = computeFieldVector(simulation.getField(timestampS));
  const readings = {
    gyroscope: computeRate(simulation, timestampS),
    accelerometer: acceleration.applyQuaternion(horizontalToDevice),
    magnetometer: field.applyQuaternion(horizontalToDevice),
  };
  return SENSOR_KINDS.map((kind) => {
    const { x, y, z } = readings[kind];
    const [errorX, errorY, errorZ] = simulation.getSensorError?.(kind) ?? [0, 0, 0];
    return { kind, timestampS, x: x + errorX, y: y + errorY, z: z + errorZ };
  });
};
