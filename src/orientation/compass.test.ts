import { getViewCoordinates } from '@/camera/levelView';

import {
  computeField,
  createSensorErrors,
  createTrackerRig,
  lookAround,
  MADRID_FIELD,
  turnField,
} from '../../dev/testing/trackerRig';

const FIELDS = {
  Madrid: MADRID_FIELD,
  Seattle: computeField(47.61, -122.33),
  'Cape Town': computeField(-33.92, 18.42),
  'São Paulo': computeField(-23.55, -46.63),
  Tromsø: computeField(69.65, 18.96),
};
const DOUBLED_FIELD = { ...MADRID_FIELD, intensityUt: 2 * MADRID_FIELD.intensityUt };
const FIELD_NEAR_STEEL = { ...turnField(70), intensityUt: 80 };

/** Madrid's field, replaced by `field` from `startS` to `endS`. */
const disturbField = (field, startS, endS) => (timeS) =>
  timeS >= startS && timeS < endS ? field : MADRID_FIELD;

describe('declination', () => {
  // Expected values: WMM2025 in the geomagnetism package, 2027-01-15.
  it.each([
    ['Seattle', 14.8],
    ['Cape Town', 333.1],
  ])('shows magnetic north in %s at azimuth %d°', (placeName, expectedAzimuthDeg) => {
    const { view } = createTrackerRig({
      model: FIELDS[placeName],
      getField: () => ({ ...FIELDS[placeName], declinationDeg: 0 }),
      motion: () => ({ altitudeDeg: 0, azimuthDeg: 0, rollDeg: 0 }),
    }).runFor(1);
    expect(getViewCoordinates(view).azimuthDeg).toBeCloseTo(expectedAzimuthDeg, 0);
    expect(getViewCoordinates(view).altitudeDeg).toBeCloseTo(0);
  });

  it('turns from magnetic to true north as soon as the position is known', () => {
    const rig = createTrackerRig({ model: null, getField: () => FIELDS.Seattle });
    expect(rig.runFor(5).errorDeg).toBeGreaterThan(10);
    rig.tracker.setMagneticModel(FIELDS.Seattle);
    expect(rig.runFor(1).errorDeg).toBeLessThan(0.1);
  });
});

describe.each(['android', 'ios'])('a noisy %s phone', (platform) => {
  const createNoisyRig = (options) =>
    createTrackerRig({
      platform,
      getSensorError: createSensorErrors(platform),
      motion: lookAround(),
      ...options,
    });

  it.each(['São Paulo', 'Tromsø'])('tracks in the field of %s', (placeName) => {
    const rig = createNoisyRig({ model: FIELDS[placeName] });
    rig.runFor(20);
    expect(rig.runFor(10).maxErrorDeg).toBeLessThan(2.5);
  });

  it.each([
    ['40° off', turnField(40)],
    ['120° off', turnField(120)],
    ['180° off', turnField(180)],
    ['near steel', FIELD_NEAR_STEEL],
  ])('recovers within 5 s from a start in a field that is %s', (_, field) => {
    const rig = createNoisyRig({ getField: disturbField(field, 0, 10) });
    expect(rig.runFor(10).errorDeg).toBeGreaterThan(25);
    rig.runFor(5);
    expect(rig.runFor(5).maxErrorDeg).toBeLessThan(3);
  });

  it('holds its heading for 20 s near steel', () => {
    const rig = createNoisyRig({ getField: disturbField(FIELD_NEAR_STEEL, 30, 50) });
    rig.runFor(30);
    expect(rig.runFor(25).maxErrorDeg).toBeLessThan(3);
  });

  it('holds its heading through 2 s of a plausible but wrong field', () => {
    const rig = createNoisyRig({ getField: disturbField(turnField(90), 20, 22) });
    rig.runFor(20);
    expect(rig.runFor(5).maxErrorDeg).toBeLessThan(3);
  });

  it.each(Object.keys(FIELDS))(
    'never asks for calibration in the clean field of %s',
    (placeName) => {
      const rig = createNoisyRig({ model: FIELDS[placeName], rateHz: 20, frameRateHz: 20 });
      for (let timeS = 0; timeS < 30; timeS += 0.5) {
        rig.runFor(0.5);
        expect(rig.tracker.needsCalibration()).toBe(false);
      }
    },
  );
});

it('turns to a recovered heading without a jump', () => {
  const { frames } = createTrackerRig({ getField: disturbField(turnField(90), 0, 5) }).runFor(10);
  const stepsDeg = frames.slice(1).map(({ errorDeg }, index) => frames[index].errorDeg - errorDeg);
  expect(Math.max(...stepsDeg)).toBeLessThan(2);
  expect(frames.at(-1).errorDeg).toBeLessThan(0.5);
});

describe('calibration request', () => {
  it('is not raised by a disturbance shorter than 3 s', () => {
    const rig = createTrackerRig({ getField: disturbField(DOUBLED_FIELD, 10, 20) });
    rig.runFor(12.9);
    expect(rig.tracker.needsCalibration()).toBe(false);
  });

  it('is raised by a doubled intensity, and clears by itself', () => {
    const rig = createTrackerRig({ getField: disturbField(DOUBLED_FIELD, 10, 20) });
    rig.runFor(13.1);
    expect(rig.tracker.needsCalibration()).toBe(true);
    expect(rig.runFor(9).maxErrorDeg).toBeLessThan(0.1);
    expect(rig.tracker.needsCalibration()).toBe(false);
  });

  it('stays raised while the intensity is just inside the limit that raised it', () => {
    const getField = (timeS) => ({
      ...MADRID_FIELD,
      intensityUt: MADRID_FIELD.intensityUt * (timeS < 5 ? 1.32 : 1.28),
    });
    const rig = createTrackerRig({ getField, availableSensors: 'no-gyroscope' });
    rig.runFor(10);
    expect(rig.tracker.needsCalibration()).toBe(true);
  });

  it('is raised by an uncertain heading when only the inclination is wrong', () => {
    const rig = createTrackerRig({ getField: () => ({ ...MADRID_FIELD, inclinationDeg: 20 }) });
    rig.runFor(4);
    expect(rig.tracker.needsCalibration()).toBe(true);
  });

  it('is raised while no valid field has arrived', () => {
    const rig = createTrackerRig({ getField: () => ({ ...MADRID_FIELD, intensityUt: 0 }) });
    rig.runFor(4);
    expect(rig.tracker.needsCalibration()).toBe(true);
  });
});
