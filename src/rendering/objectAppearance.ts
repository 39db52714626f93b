import { MathUtils, type Vector3 } from 'three';

import { computeFixedDirection } from '@/astronomy/objectPosition';
import type { Body, SkyObject } from '@/types/catalog';

import { getExtentRatio } from './bodies/discSize';
import { computeSymbolRadiusPt } from './deepSkyAppearance';
import {
  computePointsPerRadian,
  convertToHorizontal,
  type DrawnBody,
  ReferenceFrame,
  type SkyView,
} from './skyView';
import { computeStarRadiusPt } from './starAppearance';

const MIN_MARKER_RADIUS_PT = 10;
const MARKER_GAP_PT = 5;

const getDrawnBody = ({ id }: Body, view: SkyView): DrawnBody =>
  view.bodies.find(({ body }) => body.id === id)!;

/** Sets `target` to the direction in the horizontal frame at which `object` is drawn. */
export const computeDrawnDirection = (
  object: SkyObject,
  view: SkyView,
  target: Vector3,
): Vector3 =>
  object.kind === 'body'
    ? target.copy(getDrawnBody(object, view).direction)
    : convertToHorizontal(
        computeFixedDirection(object, view.utcMs, target),
        ReferenceFrame.J2000,
        view.camera,
      );

/** Returns the radius of the dot, disc, symbol or lines of `object`, drawn at `direction`. */
export const computeDrawnRadiusPt = (
  object: SkyObject,
  direction: Vector3,
  view: SkyView,
): number => {
  switch (object.kind) {
    case 'star':
      return computeStarRadiusPt(object.magnitude, view.zoomGainMag);
    case 'body':
      return getDrawnBody(object, view).radiusPt * getExtentRatio(object.id);
    case 'deepSky':
      return computeSymbolRadiusPt(object, computePointsPerRadian(direction, view.camera));
    case 'constellation':
    case 'asterism':
      return MathUtils.degToRad(object.radiusDeg) * computePointsPerRadian(direction, view.camera);
  }
};

export const computeMarkerRadiusPt = (drawnRadiusPt: number): number =>
  Math.max(drawnRadiusPt + MARKER_GAP_PT, MIN_MARKER_RADIUS_PT);

/** A selected constellation or asterism has highlighted lines in place of a marker. */
export const hasMarker = (object: SkyObject): boolean =>
  object.kind !== 'constellation' && object.kind !== 'asterism';
