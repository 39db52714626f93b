import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';

import type { ScreenRotationDeg } from '@/orientation/sensorSample';

import type { ScreenRotationSource } from '../screenRotationSource';

/**
 * `LANDSCAPE_RIGHT` is `UIInterfaceOrientation.landscapeRight` on iOS and `Surface.ROTATION_90` on
 * Android. In both, the top edge of the phone points left.
 */
const ROTATIONS_DEG: Record<Orientation, ScreenRotationDeg | null> = {
  [Orientation.UNKNOWN]: null,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** Android sends an event only if the window's size changes, so none between the two landscapes. */
const POLL_INTERVAL_MS = 500;

export const expoScreenRotationSource: ScreenRotationSource = {
  subscribe: (onRotation) => {
    let isSubscribed = true;
    const reportOrientation = (orientation: Orientation): void => {
      const rotationDeg = ROTATIONS_DEG[orientation];
      if (isSubscribed && rotationDeg !== null) onRotation(rotationDeg);
    };
    const pollOrientation = (): Promise<void> =>
      getOrientationAsync()
        // Android rejects while the app has no activity.
        .catch(() => Orientation.UNKNOWN)
        .then(reportOrientation);

    const subscription = addOrientationChangeListener(({ orientationInfo }) =>
      reportOrientation(orientationInfo.orientation),
    );
    const pollTimer = setInterval(pollOrientation, POLL_INTERVAL_MS);
    void pollOrientation();

    return () => {
      isSubscribed = false;
      clearInterval(pollTimer);
      subscription.remove();
    };
  },
};
