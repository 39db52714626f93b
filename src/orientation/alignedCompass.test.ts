import { addTurn } from '../../dev/sensors/phoneMotion';
import {
  createSensorErrors,
  createTrackerRig,
  lookAround,
  MADRID_FIELD,
  START_POSE,
  turnField,
} from '../../dev/testing/trackerRig';

/** Gives a compass error of up to 30°, which depends on the pose. */
const CASE_MAGNET_UT = [-12, 3, -5];
const TURN_AT_15_S = addTurn(() => START_POSE, { altitudeDeg: 10, azimuthDeg: 120 }, 15, 3);

/** Runs for 10 s with a compass error of 25°, aligns, and runs for one more second. */
const createAlignedRig = ({ platform = 'android', ...options } = {}) => {
  const rig = createTrackerRig({
    platform,
    getField: () => turnField(25),
    getSensorError: createSensorErrors(platform),
    frameRateHz: 20,
    ...options,
  });
  const errorBeforeDeg = rig.runFor(10).errorDeg;
  rig.tracker.alignTo(rig.getPose());
  return { ...rig, errorBeforeDeg, errorAfterDeg: rig.runFor(1).errorDeg };
};

describe.each(['android', 'ios'])('on %s', (platform) => {
  const magnetOptions = {
    platform,
    getField: () => MADRID_FIELD,
    getSensorError: createSensorErrors(platform, CASE_MAGNET_UT),
  };

  it('reduces a compass error of 25° to less than 1°', () => {
    const { errorBeforeDeg, errorAfterDeg } = createAlignedRig({ platform });
    expect(errorBeforeDeg).toBeGreaterThan(20);
    expect(errorAfterDeg).toBeLessThan(1);
  });

  it('stays within 2° over five minutes of looking around', () => {
    const rig = createAlignedRig({ platform, motion: lookAround(11) });
    expect(rig.runFor(300).maxErrorDeg).toBeLessThan(2);
  });

  it('is not pulled by a case magnet after a turn, and does not drift', () => {
    const rig = createAlignedRig({ ...magnetOptions, motion: TURN_AT_15_S });
    expect(rig.errorBeforeDeg).toBeGreaterThan(10);
    expect(rig.runFor(120).maxErrorDeg).toBeLessThan(2);
  });

  it('is not pulled when the operating system recalibrates the compass', () => {
    const rig = createAlignedRig({ platform, getField: (timeS) => turnField(timeS < 20 ? 25 : 0) });
    expect(rig.runFor(60).maxErrorDeg).toBeLessThan(2);
  });
});

it('lasts across a gap as an offset to the compass', () => {
  const rig = createAlignedRig({ motion: TURN_AT_15_S });
  rig.tracker.suspendTracking();
  rig.skipFor(30);
  rig.runFor(1);
  expect(rig.runFor(20).maxErrorDeg).toBeLessThan(1);
  expect(rig.tracker.isAligned()).toBe(true);
});

it('works without a gyroscope', () => {
  const rig = createAlignedRig({ availableSensors: 'no-gyroscope', motion: TURN_AT_15_S });
  expect(rig.runFor(10).errorDeg).toBeLessThan(1);
});

it('lets a phone with no magnetometer track', () => {
  const rig = createAlignedRig({ availableSensors: 'no-magnetometer', motion: lookAround(11) });
  expect(rig.runFor(60).maxErrorDeg).toBeLessThan(4);
});

it('is cleared by a gap on a phone with no magnetometer', () => {
  const rig = createAlignedRig({ availableSensors: 'no-magnetometer' });
  rig.skipFor(5);
  rig.runFor(1);
  expect(rig.tracker.isAligned()).toBe(false);
});

it('outlasts the first valid field of a compass that was uncalibrated', () => {
  const getField = (timeS) => ({ ...turnField(25), ...(timeS < 12 && { intensityUt: 0 }) });
  expect(createAlignedRig({ getField }).runFor(30).maxErrorDeg).toBeLessThan(3);
});

it('returns to the compass when it is cleared', () => {
  const rig = createAlignedRig();
  rig.tracker.clearAlignment();
  expect(rig.runFor(1).errorDeg).toBeGreaterThan(20);
});

it('is unchanged by a new magnetic model', () => {
  const rig = createAlignedRig();
  rig.tracker.setMagneticModel(turnField(10));
  expect(rig.runFor(5).maxErrorDeg).toBeLessThan(1);
});

it('is refused when the phone points far below the target', () => {
  const rig = createTrackerRig();
  rig.runFor(1);
  expect(rig.tracker.alignTo({ altitudeDeg: 60, azimuthDeg: 20 })).toBe(false);
  expect(rig.runFor(1).maxErrorDeg).toBeLessThan(0.1);
});
