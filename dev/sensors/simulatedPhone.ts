import { MathUtils } from 'three';

import { computeMagneticModel } from '@/orientation/magneticModel';
import type { ScreenRotationDeg, SensorSample } from '@/orientation/sensorSample';

import { addTurn, type Pose } from './phoneMotion';
import type { SensorScenario } from './sensorScenario';
import { simulateSamples, type Simulation } from './sensorSimulator';

export const SAMPLE_RATE_HZ = 60;
const TURN_DURATION_S = 0.3;

type SensorFaults = Pick<SensorScenario, 'headingErrorDeg' | 'fieldScale' | 'silent'>;

export interface SimulatedPhone {
  /** Seconds since the phone was created. */
  getTimeS(): number;
  getPose(): Pose;
  getScreenRotationDeg(): ScreenRotationDeg;
  /** Returns the samples after `startS`, up to and including `endS`. */
  readSamples(startS: number, endS: number): SensorSample[];
  /** Starts a turn that takes 0.3 s. */
  turnBy(change: Partial<Pose>): void;
  setFaults(changes: Partial<SensorFaults>): void;
}

export const createSimulatedPhone = (scenario: SensorScenario): SimulatedPhone => {
  const creationMs = Date.now();
  const model = computeMagneticModel(scenario.position, scenario.startUtcMs);
  let faults: SensorFaults = scenario;

  const simulation: Simulation = {
    platform: scenario.sensorPlatform,
    rateHz: SAMPLE_RATE_HZ,
    motion: (timeS) => ({
      altitudeDeg: scenario.altitudeDeg,
      azimuthDeg: scenario.azimuthDeg + scenario.yawRateDegPerS * timeS,
      rollDeg: scenario.rollDeg,
    }),
    getField: () => ({
      declinationDeg: model.declinationDeg - faults.headingErrorDeg,
      inclinationDeg: model.inclinationDeg,
      intensityUt: model.intensityUt * faults.fieldScale,
    }),
  };
  const getTimeS = (): number => (Date.now() - creationMs) / 1000;
  const getPose = (): Pose => simulation.motion(getTimeS());

  return {
    getTimeS,
    getPose,
    getScreenRotationDeg: () =>
      MathUtils.euclideanModulo(Math.round(getPose().rollDeg / 90) * 90, 360) as ScreenRotationDeg,
    readSamples: (startS, endS) => {
      if (faults.silent) return [];
      const previousIndex = Math.floor(startS * SAMPLE_RATE_HZ);
      const length = Math.floor(endS * SAMPLE_RATE_HZ) - previousIndex;
      return Array.from({ length }, (_, offset) =>
        simulateSamples(simulation, (previousIndex + 1 + offset) / SAMPLE_RATE_HZ),
      ).flat();
    },
    turnBy: (change) => {
      // The latest gyroscope sample already covers half an interval after its timestamp.
      const startS = getTimeS() + 0.5 / SAMPLE_RATE_HZ;
      simulation.motion = addTurn(simulation.motion, change, startS, TURN_DURATION_S);
    },
    setFaults: (changes) => {
      faults = { ...faults, ...changes };
    },
  };
};
