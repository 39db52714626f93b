import { MathUtils, Quaternion, Vector3 } from 'three';

/** The zenith in the horizontal frame, and the screen's normal in the device frame. */
export const Z_AXIS: Readonly<Vector3> = new Vector3(0, 0, 1);

const increment = new Quaternion();

const computeIncrement = (rotationVector: Readonly<Vector3>, scale: number): Quaternion => {
  const length = rotationVector.length();
  if (length === 0) return increment.identity();
  const halfAngleRad = (length * scale) / 2;
  const factor = Math.sin(halfAngleRad) / length;
  const { x, y, z } = rotationVector;
  return increment.set(x * factor, y * factor, z * factor, Math.cos(halfAngleRad));
};

/** Turns `deviceToHorizontal` by `scale * rotationVector` radians, given in the device frame. */
export const rotateInDeviceFrame = (
  deviceToHorizontal: Quaternion,
  rotationVector: Readonly<Vector3>,
  scale: number,
): Quaternion => deviceToHorizontal.multiply(computeIncrement(rotationVector, scale));

/** Turns `deviceToHorizontal` by `scale * rotationVector` radians, given in the horizontal frame. */
export const rotateInHorizontalFrame = (
  deviceToHorizontal: Quaternion,
  rotationVector: Readonly<Vector3>,
  scale: number,
): Quaternion => deviceToHorizontal.premultiply(computeIncrement(rotationVector, scale));

/** Returns the equivalent angle from −π to π. */
export const wrapAngleRad = (angleRad: number): number =>
  MathUtils.euclideanModulo(angleRad + Math.PI, 2 * Math.PI) - Math.PI;

/** Returns the angle of a horizontal-frame `direction` from north through east. */
export const computeAzimuthRad = (direction: Vector3): number =>
  Math.atan2(direction.x, direction.y);
