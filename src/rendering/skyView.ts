import { type Matrix3, type Vector2, Vector3 } from 'three';

import type { BodyState } from '@/astronomy/bodyState';
import { refractDirection } from '@/astronomy/refraction';
import type { Body } from '@/types/catalog';

import type { EarthShadow } from './bodies/eclipses';
import type { Lighting } from './lighting';
import { MIN_PROJECTION_DIVISOR, projectToScreen } from './projection';
import type { LayerOpacities } from './timing/layerFades';
import type { SkyState, Viewport } from './types';

/** The values are shared with the shaders. */
export enum ReferenceFrame {
  J2000,
  EquatorOfDate,
  Horizontal,
}

export interface DrawnBody {
  body: Body;
  state: BodyState;
  /** Refracted, in the horizontal frame. */
  direction: Vector3;
  radiusPt: number;
}

export interface SkyCamera {
  viewport: Viewport;
  fovDeg: number;
  projectionScalePt: number;
  j2000ToHorizontal: Matrix3;
  equatorOfDateToHorizontal: Matrix3;
  horizontalToView: Matrix3;
  /** The view's center in the horizontal frame. */
  centerDirection: Vector3;
  /** From the view's center to its corners. */
  viewRadiusRad: number;
}

/** What one frame shows. Layers, labels and picking all read it, so they cannot disagree. */
export interface SkyView {
  state: SkyState;
  utcMs: number;
  camera: SkyCamera;
  opacities: LayerOpacities;
  /** In the order of the catalog. */
  bodies: DrawnBody[];
  sun: DrawnBody;
  sunAltitudeDeg: number;
  /** 1, except during the deep phase of a solar eclipse. */
  sunlightRatio: number;
  /** Null except around a lunar eclipse. */
  earthShadow: EarthShadow | null;
  lighting: Lighting;
  /** Set by the sky's light, regardless of the user's magnitude limit. */
  limitingMagnitude: number;
  /** From 0 in bright twilight to 1 at night or without an atmosphere. */
  darkness: number;
  zoomGainMag: number;
}

const viewDirection = new Vector3();

/** Converts `direction` in place to the horizontal frame, with refraction if it is celestial. */
export const convertToHorizontal = (
  direction: Vector3,
  frame: ReferenceFrame,
  camera: SkyCamera,
): Vector3 => {
  if (frame === ReferenceFrame.Horizontal) return direction;
  const rotation =
    frame === ReferenceFrame.J2000 ? camera.j2000ToHorizontal : camera.equatorOfDateToHorizontal;
  return refractDirection(direction.applyMatrix3(rotation));
};

/** Projects a direction of the horizontal frame to points from the view's top left. */
export const projectHorizontal = (
  direction: Vector3,
  camera: SkyCamera,
  target: Vector2,
): Vector2 =>
  projectToScreen(
    viewDirection.copy(direction).applyMatrix3(camera.horizontalToView),
    camera.fovDeg,
    camera.viewport,
    target,
  );

/** Returns the projection's local scale at a direction of the horizontal frame. */
export const computePointsPerRadian = (direction: Vector3, camera: SkyCamera): number =>
  camera.projectionScalePt /
  Math.max(1 + direction.dot(camera.centerDirection), MIN_PROJECTION_DIVISOR);

/** Returns a copy of `direction` rotated by the inverse of `rotation`. */
export const applyInverseRotation = (direction: Vector3, rotation: Matrix3): Vector3 =>
  direction.clone().applyMatrix3(rotation.clone().transpose());
