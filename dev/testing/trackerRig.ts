import { MathUtils, Quaternion } from 'three';

import { computeSeparationDeg, convertHorizontalToVector } from '@/astronomy/frames';
import { getViewDirection } from '@/camera/levelView';
import { computeMagneticModel } from '@/orientation/magneticModel';
import { OrientationTracker } from '@/orientation/orientationTracker';

import { generateGaussian } from '../sensors/noise';
import { SENSOR_SETS } from '../sensors/sensorScenario';
import { simulateSamples } from '../sensors/sensorSimulator';

export const computeField = (latitudeDeg, longitudeDeg) =>
  computeMagneticModel({ latitudeDeg, longitudeDeg, elevationM: 0 }, Date.UTC(2027, 0, 15));

export const MADRID_FIELD = computeField(40.42, -3.7);
export const START_POSE = { altitudeDeg: 30, azimuthDeg: 150, rollDeg: 0 };

/** Madrid's field, turned so that the compass reads `errorDeg` too high. */
export const turnField = (errorDeg) => ({
  ...MADRID_FIELD,
  declinationDeg: MADRID_FIELD.declinationDeg - errorDeg,
});

/** Holds `START_POSE` until `startS`, then sweeps most of the sky at up to 40°/s. */
export const lookAround =
  (startS = 0) =>
  (timeS) => {
    const elapsedS = Math.max(0, timeS - startS);
    const computeOscillationDeg = (amplitudeDeg, periodS) =>
      amplitudeDeg *
      MathUtils.smoothstep(elapsedS, 0, 2) *
      Math.sin((2 * Math.PI * elapsedS) / periodS);
    return {
      altitudeDeg: START_POSE.altitudeDeg + computeOscillationDeg(35, 17),
      azimuthDeg:
        START_POSE.azimuthDeg + computeOscillationDeg(150, 61) + computeOscillationDeg(25, 11),
      rollDeg: computeOscillationDeg(10, 7),
    };
  };

const GYROSCOPE_BIASES_DEG_PER_S = { ios: [4, -3, 2], android: [0.3, -0.4, 0.2] };
const NOISE_SIGMAS = { gyroscope: 0.002, accelerometer: 0.005, magnetometer: 0.5 };

/** The noise and gyroscope bias of a real phone, and optionally a magnet in its case. */
export const createSensorErrors = (platform, magnetUt = [0, 0, 0]) => {
  const offsets = {
    gyroscope: GYROSCOPE_BIASES_DEG_PER_S[platform].map(MathUtils.degToRad),
    accelerometer: [0, 0, 0],
    magnetometer: magnetUt,
  };
  return (kind) => offsets[kind].map((offset) => offset + generateGaussian(NOISE_SIGMAS[kind]));
};

/** Connects a simulated phone to a tracker. The noise is the same in every run. */
export const createTrackerRig = ({
  model = MADRID_FIELD,
  availableSensors = 'all',
  frameRateHz = 60,
  seed = 1,
  ...simulationOptions
} = {}) => {
  MathUtils.seededRandom(seed);
  const simulation = {
    platform: 'android',
    rateHz: 60,
    motion: () => START_POSE,
    getField: () => model,
    ...simulationOptions,
  };
  const tracker = new OrientationTracker(simulation.platform);
  tracker.setMagneticModel(model);
  let frameIndex = 0;
  let sampleIndex = 0;
  const getTimeS = () => frameIndex / frameRateHz;
  const getPose = () => simulation.motion(getTimeS());

  const runFrame = () => {
    frameIndex += 1;
    for (; sampleIndex / simulation.rateHz <= getTimeS(); sampleIndex++) {
      for (const sample of simulateSamples(simulation, sampleIndex / simulation.rateHz)) {
        if (SENSOR_SETS[availableSensors].includes(sample.kind)) tracker.addSample(sample);
      }
    }
    const view = new Quaternion();
    tracker.advanceView(getTimeS() * 1000, view);
    const errorDeg = computeSeparationDeg(
      getViewDirection(view),
      convertHorizontalToVector(getPose()),
    );
    return { view, errorDeg };
  };

  return {
    tracker,
    getPose,
    /** Returns every frame, the last frame's view and error, and the largest error. */
    runFor: (durationS) => {
      const frames = Array.from({ length: Math.round(durationS * frameRateHz) }, runFrame);
      const maxErrorDeg = Math.max(...frames.map((frame) => frame.errorDeg));
      return { frames, ...frames.at(-1), maxErrorDeg };
    },
    /** Lets time pass with no samples and no frames. */
    skipFor: (durationS) => {
      frameIndex += durationS * frameRateHz;
      sampleIndex += durationS * simulation.rateHz;
    },
  };
};
