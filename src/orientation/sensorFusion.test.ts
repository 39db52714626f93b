import fc from 'fast-check';
import { MathUtils, Quaternion } from 'three';

import { addTurn, computeAttitude } from '../../dev/sensors/phoneMotion';
import {
  createSensorErrors,
  createTrackerRig,
  lookAround,
  START_POSE,
} from '../../dev/testing/trackerRig';
import { SENSOR_KINDS } from './sensorSample';

const PLATFORMS = ['android', 'ios'];
const arbitraryAngle = (limitDeg) =>
  fc.oneof(fc.constantFrom(-limitDeg, 0, 90), fc.integer({ min: -limitDeg, max: limitDeg }));

describe('start', () => {
  it('has no view before the first samples', () => {
    expect(createTrackerRig().tracker.advanceView(0, new Quaternion())).toBe(false);
  });

  it('shows no arbitrary heading while the first field is due', () => {
    const { tracker } = createTrackerRig();
    tracker.addSample({ kind: 'accelerometer', timestampS: 0, x: 0, y: 1, z: 0 });
    expect(tracker.advanceView(0, new Quaternion())).toBe(false);
  });

  it('finds the whole attitude within 1 s in any pose', () => {
    const poses = fc.record({
      altitudeDeg: arbitraryAngle(90),
      azimuthDeg: arbitraryAngle(180),
      rollDeg: arbitraryAngle(180),
    });
    const property = fc.property(poses, fc.constantFrom(...PLATFORMS), (pose, platform) => {
      const { view } = createTrackerRig({ platform, motion: () => pose }).runFor(1);
      expect(MathUtils.radToDeg(view.angleTo(computeAttitude(pose)))).toBeLessThan(0.1);
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  });
});

describe('tracking', () => {
  it.each(PLATFORMS.flatMap((platform) => [5, 20, 60, 200].map((rateHz) => [platform, rateHz])))(
    'follows a noisy %s phone at %d Hz',
    (platform, rateHz) => {
      const getSensorError = createSensorErrors(platform);
      const rig = createTrackerRig({ platform, rateHz, getSensorError, motion: lookAround() });
      rig.runFor(20);
      expect(rig.runFor(10).maxErrorDeg).toBeLessThan(2.5);
    },
  );

  it('follows a turn without a gyroscope', () => {
    const rig = createTrackerRig({
      availableSensors: 'no-gyroscope',
      getSensorError: createSensorErrors('android'),
      motion: addTurn(() => START_POSE, { altitudeDeg: 30, azimuthDeg: 90 }, 1, 1),
    });
    rig.runFor(3.5);
    expect(rig.runFor(5).maxErrorDeg).toBeLessThan(1);
  });
});

describe('gaps', () => {
  const createRigAfterGap = () => {
    const rig = createTrackerRig({
      platform: 'ios',
      getSensorError: createSensorErrors('ios'),
      motion: addTurn(() => START_POSE, { altitudeDeg: -20, azimuthDeg: 100 }, 35, 1),
    });
    const coldStart = rig.runFor(30);
    rig.skipFor(10);
    return { rig, coldStart };
  };

  it('finds the new attitude within 1 s', () => {
    expect(createRigAfterGap().rig.runFor(1).errorDeg).toBeLessThan(1);
  });

  it('keeps the bias estimate, so the drift of a cold start does not recur', () => {
    const { rig, coldStart } = createRigAfterGap();
    rig.runFor(1);
    expect(coldStart.maxErrorDeg).toBeGreaterThan(4);
    expect(rig.runFor(5).maxErrorDeg).toBeLessThan(1);
  });
});

describe('bad samples', () => {
  it.each([
    ...SENSOR_KINDS.flatMap((kind) => [
      ['a NaN', kind, { x: NaN }],
      ['an infinite', kind, { z: Infinity }],
      ['an untimed', kind, { timestampS: NaN }],
      ['a duplicate', kind, { timestampS: 2 }],
      ['a late', kind, { timestampS: 1.9 }],
      ['a very late', kind, { timestampS: 0.5 }],
      ['a far-future', kind, { timestampS: 1e6 }],
    ]),
    ['a zero', 'accelerometer', { x: 0, y: 0, z: 0 }],
    ['a zero', 'magnetometer', { x: 0, y: 0, z: 0 }],
  ])('ignores %s %s sample', (_, kind, fault) => {
    const expectedView = createTrackerRig({ motion: lookAround() }).runFor(2.5).view;
    const rig = createTrackerRig({ motion: lookAround() });
    rig.runFor(2);
    rig.tracker.addSample({ kind, timestampS: 2.01, x: 3, y: -2, z: 1, ...fault });
    expect(rig.runFor(0.5).view.toArray()).toEqual(expectedView.toArray());
  });

  it('keeps the view a unit quaternion for any sequence of samples', () => {
    const component = fc.oneof(fc.double(), fc.integer({ min: -50, max: 50 }), fc.constant(0));
    const steps = fc.record({
      kind: fc.constantFrom(...SENSOR_KINDS),
      intervalS: fc.constantFrom(-1, 0, 1e-12, 0.005, 0.02, 0.2, 5),
      x: component,
      y: component,
      z: component,
    });
    const property = fc.property(fc.array(steps, { minLength: 50 }), (sequence) => {
      const rig = createTrackerRig();
      const { view } = rig.runFor(0.1);
      let timestampS = 0.1;
      for (const { intervalS, ...reading } of sequence) {
        timestampS += intervalS;
        rig.tracker.addSample({ ...reading, timestampS });
        rig.tracker.advanceView(timestampS * 1000, view);
      }
      expect(view.length()).toBeCloseTo(1, 6);
      expect(rig.runFor(0.2).view.length()).toBeCloseTo(1, 6);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
