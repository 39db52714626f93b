import { useMemo } from 'react';
import {
  type ComposedGesture,
  Gesture,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { Vector2, Vector3 } from 'three';

import { updateSettings } from '@/actions/settings';
import { pauseTracking } from '@/actions/viewMode';
import {
  type Camera,
  dragCamera,
  flingCamera,
  pinchCamera,
  stopCameraInertia,
} from '@/camera/camera';
import type { DragStep } from '@/camera/drag';
import { unprojectFromScreen } from '@/rendering/projection';
import type { Viewport } from '@/rendering/types';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { useServices } from './useServices';

const TAP_SLOP_PT = 8;

/** A shorter drag does not pause sensor tracking: a thumb slips as the phone is turned. */
const DELIBERATE_DRAG_PT = 32;

/** The release velocity is converted to angles over this interval. */
const FLING_SAMPLE_S = 0.005;

interface ScreenPoint {
  x: number;
  y: number;
}

// Every gesture sets runOnJS: otherwise its callbacks run as worklets, away from the camera.

const createPanGesture = (camera: Camera, viewport: Viewport): PanGesture => {
  // Not a `let`: the worklets compiler gives each callback its own copy of a variable.
  const lastPoint = new Vector2();
  const createStep = (point: ScreenPoint): DragStep => ({
    from: unprojectFromScreen(lastPoint.x, lastPoint.y, camera.fovDeg, viewport, new Vector3()),
    to: unprojectFromScreen(point.x, point.y, camera.fovDeg, viewport, new Vector3()),
  });

  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TAP_SLOP_PT)
    .onBegin(({ x, y }) => {
      lastPoint.set(x, y);
      stopCameraInertia(camera);
    })
    .onUpdate(({ x, y }) => {
      if (camera.motion.mode === 'tracking') {
        if (lastPoint.distanceTo({ x, y }) < DELIBERATE_DRAG_PT) return;
        pauseTracking();
      }
      dragCamera(camera, createStep({ x, y }));
      lastPoint.set(x, y);
    })
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (!isCompleted || camera.motion.mode !== 'manual') return;
      const nextPoint = {
        x: lastPoint.x + velocityX * FLING_SAMPLE_S,
        y: lastPoint.y + velocityY * FLING_SAMPLE_S,
      };
      flingCamera(camera, createStep(nextPoint), FLING_SAMPLE_S);
    });
};

const createPinchGesture = (camera: Camera, storage: KeyValueStorage): PinchGesture =>
  Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => pinchCamera(camera, scaleChange))
    .onEnd(() => updateSettings(storage, { fovDeg: camera.fovDeg }));

export const useSkyGestures = (
  camera: Camera,
  viewport: Viewport,
  onTap: (point: ScreenPoint) => void,
): ComposedGesture => {
  const { storage } = useServices();
  return useMemo(
    () =>
      Gesture.Race(
        Gesture.Simultaneous(
          createPanGesture(camera, viewport),
          createPinchGesture(camera, storage),
        ),
        Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP_PT).onStart(onTap),
      ),
    [camera, onTap, storage, viewport],
  );
};
