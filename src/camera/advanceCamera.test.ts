import { MathUtils, Quaternion, Vector3 } from 'three';

import { advanceCamera } from './advanceCamera';
import {
  createCamera,
  flingCamera,
  pinchCamera,
  setCameraTracking,
  slewCamera,
  zoomCamera,
} from './camera';
import { computeLevelView, getViewCoordinates } from './levelView';

const createTracker = (altitudeDeg, azimuthDeg, { rollDeg = 0, isAtRest = true } = {}) => ({
  isAtRest: () => isAtRest,
  advanceView: (_frameTimeMs, view) => {
    const roll = new Quaternion().setFromAxisAngle(
      new Vector3(0, 0, 1),
      MathUtils.degToRad(rollDeg),
    );
    computeLevelView({ altitudeDeg, azimuthDeg }, view).multiply(roll);
    return true;
  },
});

const SILENT_TRACKER = { isAtRest: () => false, advanceView: () => false };

/** Runs the camera for `durationS`, and returns its largest rotation in one frame, in degrees. */
const runCamera = (camera, durationS, { frameRateHz = 60, ...input } = {}) => {
  let largestStepRad = 0;
  for (let frameIndex = 0; frameIndex < durationS * frameRateHz; frameIndex += 1) {
    const previousView = camera.viewToHorizontal.clone();
    advanceCamera(camera, {
      frameTimeMs: 0,
      elapsedS: 1 / frameRateHz,
      tracker: SILENT_TRACKER,
      isOverheadChartAllowed: true,
      isMotionReduced: false,
      ...input,
    });
    largestStepRad = Math.max(largestStepRad, previousView.angleTo(camera.viewToHorizontal));
  }
  return MathUtils.radToDeg(largestStepRad);
};

const createTrackingCamera = () => {
  const camera = createCamera(60);
  setCameraTracking(camera, true);
  return camera;
};

const getDirection = (camera) => getViewCoordinates(camera.viewToHorizontal);

const matchDirection = (altitudeDeg, azimuthDeg) => ({
  altitudeDeg: expect.closeTo(altitudeDeg),
  azimuthDeg: expect.closeTo(azimuthDeg),
});

describe('tracking', () => {
  it('shows the tracked view on its first frame', () => {
    const camera = createTrackingCamera();
    runCamera(camera, 1 / 60, { tracker: createTracker(10, 20) });
    expect(getDirection(camera)).toEqual(matchDirection(10, 20));
  });

  it('holds the view while the tracker has no attitude', () => {
    const camera = createTrackingCamera();
    expect(runCamera(camera, 1)).toBeCloseTo(0);
  });

  it('eases from a manual view to the tracked one', () => {
    const camera = createCamera(60);
    runCamera(camera, 0.1);
    setCameraTracking(camera, true);
    expect(runCamera(camera, 1, { tracker: createTracker(30, 90) })).toBeLessThan(6);
    expect(getDirection(camera)).toEqual(matchDirection(30, 90));
  });

  it('keeps the direction and removes the roll when it stops', () => {
    const camera = createTrackingCamera();
    runCamera(camera, 0.1, { tracker: createTracker(40, 100, { rollDeg: 25 }) });
    setCameraTracking(camera, false);
    runCamera(camera, 1);
    const levelView = computeLevelView({ altitudeDeg: 40, azimuthDeg: 100 });
    expect(camera.viewToHorizontal.angleTo(levelView)).toBeCloseTo(0);
  });
});

describe('overhead chart', () => {
  it('eases to the zenith when the phone rests screen up', () => {
    const camera = createTrackingCamera();
    const tracker = createTracker(-85, 70);
    runCamera(camera, 0.1, { tracker });
    expect(runCamera(camera, 3, { tracker })).toBeLessThan(7);
    expect(getDirection(camera)).toEqual(matchDirection(90, 70));
  });

  it.each([
    ['for the first second', 0.9, -85, {}],
    ['beyond 10° of level', 3, -78, {}],
    ['while the phone moves', 3, -85, { tracker: createTracker(-85, 70, { isAtRest: false }) }],
    ['while the arrow guides', 3, -85, { isOverheadChartAllowed: false }],
  ])('stays off %s', (_title, durationS, altitudeDeg, input) => {
    const camera = createTrackingCamera();
    runCamera(camera, durationS, { tracker: createTracker(altitudeDeg, 70), ...input });
    expect(getDirection(camera)).toEqual(matchDirection(altitudeDeg, 70));
  });

  it.each([
    [-72, 90],
    [-68, -68],
  ])(
    'after a tilt to altitude %d° shows altitude %d°',
    (trackedAltitudeDeg, expectedAltitudeDeg) => {
      const camera = createTrackingCamera();
      runCamera(camera, 3, { tracker: createTracker(-90, 70) });
      runCamera(camera, 2, { tracker: createTracker(trackedAltitudeDeg, 70) });
      expect(getDirection(camera)).toEqual(matchDirection(expectedAltitudeDeg, 70));
    },
  );
});

describe('slew', () => {
  it('ends on its target', () => {
    const camera = createCamera(60);
    slewCamera(camera, { altitudeDeg: -9, azimuthDeg: 350 });
    runCamera(camera, 2);
    expect(getDirection(camera)).toEqual(matchDirection(-9, 350));
  });

  it('takes the shorter way, through north', () => {
    const camera = createTrackingCamera();
    runCamera(camera, 0.1, { tracker: createTracker(0, 350) });
    slewCamera(camera, { altitudeDeg: 0, azimuthDeg: 10 });
    expect(runCamera(camera, 2)).toBeLessThan(1);
  });

  it('takes one frame with reduced motion', () => {
    const camera = createCamera(60);
    slewCamera(camera, { altitudeDeg: 50, azimuthDeg: 20 });
    runCamera(camera, 1 / 60, { isMotionReduced: true });
    expect(getDirection(camera)).toEqual(matchDirection(50, 20));
  });
});

describe('inertia', () => {
  const createFlungCamera = (x, y) => {
    const camera = createCamera(60);
    flingCamera(
      camera,
      { from: new Vector3(0, 0, -1), to: new Vector3(x, y, -1).normalize() },
      0.01,
    );
    return camera;
  };

  it('comes to rest', () => {
    const camera = createFlungCamera(0.01, 0);
    runCamera(camera, 3);
    expect(getDirection(camera).azimuthDeg).toBeLessThan(170);
    expect(runCamera(camera, 1)).toBeCloseTo(0, 4);
  });

  it('travels as far at 15 Hz as at 60 Hz', () => {
    const [slowCamera, fastCamera] = [createFlungCamera(0.01, 0), createFlungCamera(0.01, 0)];
    runCamera(slowCamera, 3, { frameRateHz: 15 });
    runCamera(fastCamera, 3);
    expect(getDirection(slowCamera).azimuthDeg).toBeCloseTo(getDirection(fastCamera).azimuthDeg, 1);
  });

  it('stops at the zenith', () => {
    const camera = createFlungCamera(0, -0.1);
    runCamera(camera, 3);
    expect(getDirection(camera)).toEqual(matchDirection(90, 180));
  });
});

describe('zoom', () => {
  it.each([
    [100, 20],
    [0.01, 100],
  ])('clamps a pinch by %d to %d°', (scale, expectedFovDeg) => {
    const camera = createCamera(60);
    pinchCamera(camera, scale);
    runCamera(camera, 1);
    expect(camera.fovDeg).toBe(expectedFovDeg);
  });

  it('eases to exactly the target', () => {
    const camera = createCamera(60);
    zoomCamera(camera, 30);
    runCamera(camera, 2);
    expect(camera.fovDeg).toBe(30);
  });
});
