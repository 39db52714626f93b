import { MathUtils, Vector3 } from 'three';

import { computeTurnDeg, getViewCoordinates } from '@/camera/levelView';

import { generateGaussian } from '../../dev/sensors/noise';
import { addTurn } from '../../dev/sensors/phoneMotion';
import { createTrackerRig, START_POSE, turnField } from '../../dev/testing/trackerRig';

const computeTremorPose = (timeS) => ({
  ...START_POSE,
  azimuthDeg: START_POSE.azimuthDeg + 0.2 * Math.sin(2 * Math.PI * 8 * timeS),
});

const computeAzimuthRmsDeg = (frames, expectedDeg) => {
  const errorsDeg = frames.map(({ view }) =>
    computeTurnDeg(expectedDeg, getViewCoordinates(view).azimuthDeg),
  );
  return Math.hypot(...errorsDeg) / Math.sqrt(errorsDeg.length);
};

describe('smoothing', () => {
  it.each([
    ['android', 'all'],
    ['ios', 'all'],
    ['android', 'no-gyroscope'],
  ])(
    'keeps the view still on a noisy compass facing north (%s, %s)',
    (platform, availableSensors) => {
      const rig = createTrackerRig({
        platform,
        availableSensors,
        motion: () => ({ altitudeDeg: 0, azimuthDeg: 0, rollDeg: 0 }),
        getField: () => turnField(generateGaussian(2)),
      });
      rig.runFor(1);
      const { frames, maxErrorDeg } = rig.runFor(9);
      expect(computeAzimuthRmsDeg(frames, 0)).toBeLessThan(0.7);
      expect(maxErrorDeg).toBeLessThan(3);
    },
  );

  it.each([
    ['android', 60],
    ['android', 5],
    ['ios', 60],
    ['ios', 5],
  ])('is within 1° one second after a fast turn (%s, %d Hz)', (platform, rateHz) => {
    const facingEast = () => ({ altitudeDeg: 0, azimuthDeg: 90, rollDeg: 0 });
    const motion = addTurn(facingEast, { azimuthDeg: 90 }, 2, 1);
    expect(createTrackerRig({ platform, rateHz, motion }).runFor(4).errorDeg).toBeLessThan(1);
  });

  it.each([
    ['low', 0.3, 60],
    ['med', 0.15, 60],
    ['high', 0.07, 60],
    ['med', 0.15, 20],
    ['med', 0.15, 120],
  ])(
    '%s smoothing applies alpha %d per 1/60 s at %d frames a second',
    (smoothing, alpha, frameRateHz) => {
      const rig = createTrackerRig({
        frameRateHz,
        motion: () => ({ ...START_POSE, altitudeDeg: 0 }),
      });
      rig.tracker.setSmoothing(smoothing);
      rig.runFor(1);
      // The new declination is a step of 10° in the estimate.
      rig.tracker.setMagneticModel(turnField(10));
      expect(rig.runFor(0.1).errorDeg).toBeCloseTo(10 * (1 - (1 - alpha) ** 6));
    },
  );

  it.each(['low', 'med', 'high'])('%s smoothing does not lag behind a steady turn', (smoothing) => {
    const rig = createTrackerRig({
      motion: (timeS) => ({ ...START_POSE, azimuthDeg: 30 * timeS }),
    });
    rig.tracker.setSmoothing(smoothing);
    expect(rig.runFor(3).errorDeg).toBeLessThan(0.8);
  });

  it('removes most of an 8 Hz hand tremor of 0.14° RMS', () => {
    const rig = createTrackerRig({ motion: computeTremorPose });
    rig.runFor(5);
    expect(computeAzimuthRmsDeg(rig.runFor(2).frames, START_POSE.azimuthDeg)).toBeLessThan(0.05);
  });
});

describe.each([0, 90, 270])('with the screen rotated by %d°', (rollDeg) => {
  const createRotatedRig = (motion) => {
    const rig = createTrackerRig({ motion });
    rig.tracker.setScreenRotation(rollDeg);
    return rig;
  };

  it('passes through the zenith at 1° a frame without a jump', () => {
    const rig = createRotatedRig((timeS) => ({
      altitudeDeg: -40 + 60 * timeS,
      azimuthDeg: 90,
      rollDeg,
    }));
    rig.runFor(2);
    const { frames, errorDeg } = rig.runFor(20 / 60);
    const stepsRad = frames.slice(1).map(({ view }, index) => view.angleTo(frames[index].view));
    expect(MathUtils.radToDeg(Math.max(...stepsRad))).toBeLessThan(1.5);
    expect(errorDeg).toBeLessThan(1);
  });

  it('keeps the horizon level, with north on the left when facing east', () => {
    const { view } = createRotatedRig(() => ({ altitudeDeg: 10, azimuthDeg: 90, rollDeg })).runFor(
      1,
    );
    const screenLeft = new Vector3(-1, 0, 0).applyQuaternion(view);
    expect(screenLeft.distanceTo(new Vector3(0, 1, 0))).toBeLessThan(0.001);
  });
});

describe('isAtRest', () => {
  it('is true for a trembling hand', () => {
    const rig = createTrackerRig({ motion: computeTremorPose });
    rig.runFor(1);
    expect(rig.tracker.isAtRest()).toBe(true);
  });

  it('is false during a slow turn', () => {
    const rig = createTrackerRig({
      motion: (timeS) => ({ ...START_POSE, azimuthDeg: 10 * timeS }),
    });
    rig.runFor(1);
    expect(rig.tracker.isAtRest()).toBe(false);
  });
});
