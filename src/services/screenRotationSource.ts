import type { ScreenRotationDeg } from '@/orientation/sensorSample';

export interface ScreenRotationSource {
  /** Reports the present rotation and every change, until the returned function is called. */
  subscribe(onRotation: (rotationDeg: ScreenRotationDeg) => void): () => void;
}
