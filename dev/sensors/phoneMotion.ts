import { MathUtils, type Quaternion } from 'three';

import { computeLevelView } from '@/camera/levelView';
import { rotateInDeviceFrame, Z_AXIS } from '@/orientation/rotation';

/** Where the back of the phone points. An altitude above 90° continues past the zenith. */
export interface Pose {
  altitudeDeg: number;
  azimuthDeg: number;
  /** Counterclockwise from portrait, as the user sees it. */
  rollDeg: number;
}

export type Motion = (timeS: number) => Pose;

/** Returns the rotation from the device frame to the horizontal frame. */
export const computeAttitude = (pose: Pose): Quaternion =>
  rotateInDeviceFrame(computeLevelView(pose), Z_AXIS, MathUtils.degToRad(pose.rollDeg));

/** Returns `motion` plus a turn by `change`, which starts and ends gently. */
export const addTurn =
  (motion: Motion, change: Partial<Pose>, startS: number, durationS: number): Motion =>
  (timeS) => {
    const pose = motion(timeS);
    const progress = MathUtils.smoothstep(timeS, startS, startS + durationS);
    return {
      altitudeDeg: pose.altitudeDeg + progress * (change.altitudeDeg ?? 0),
      azimuthDeg: pose.azimuthDeg + progress * (change.azimuthDeg ?? 0),
      rollDeg: pose.rollDeg + progress * (change.rollDeg ?? 0),
    };
  };
