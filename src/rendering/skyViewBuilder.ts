import { MathUtils, Matrix3, Matrix4, Vector3 } from 'three';

import {
  computeJ2000ToEquatorOfDate,
  computeJ2000ToHorizontal,
  convertEquatorialToVector,
  convertVectorToHorizontal,
} from '@/astronomy/frames';
import { DAY_MS } from '@/helpers/timeUnits';
import type { Catalog } from '@/types/catalog';

import { createBodyEphemeris } from './bodies/bodyEphemeris';
import { computeDiscRadiusPt } from './bodies/discSize';
import { computeEarthShadow, computeSunlightRatio } from './bodies/eclipses';
import { computeLighting, createLighting, DARK_SKY_LIMITING_MAGNITUDE } from './lighting';
import { computeProjectionScalePt } from './projection';
import {
  applyInverseRotation,
  computePointsPerRadian,
  convertToHorizontal,
  type DrawnBody,
  ReferenceFrame,
  type SkyCamera,
  type SkyView,
} from './skyView';
import { computeZoomGainMag } from './starAppearance';
import type { LayerOpacities } from './timing/layerFades';
import type { SkyFrame, SkyState, Viewport } from './types';

const { lerp, smoothstep } = MathUtils;

const ZENITH = new Vector3(0, 0, 1);
/** During totality the sky looks as it does with the Sun at this altitude. */
const TOTALITY_SUN_ALTITUDE_DEG = -6;
/** The Milky Way and deep-sky objects start to show at this limiting magnitude. */
const DARKNESS_ONSET_MAGNITUDE = 4.5;
/** A disc farther than this outside the view cannot be seen, so its neighbors are not checked. */
const DISC_MARGIN_RAD = 0.1;

export type SkyViewBuilder = (
  frame: SkyFrame,
  state: SkyState,
  viewport: Viewport,
  opacities: LayerOpacities,
) => SkyView;

export const createSkyViewBuilder = (catalog: Catalog): SkyViewBuilder => {
  const bodyIds = catalog.bodies.map(({ id }) => id);
  const ephemeris = createBodyEphemeris(bodyIds);
  const brightStarDirections = catalog.stars
    .filter(({ labelTier }) => labelTier === 1)
    .map((star) => convertEquatorialToVector(star));
  const lighting = createLighting();
  const viewToHorizontal = new Matrix4();
  const equatorOfDateToJ2000 = new Matrix3();
  let precessionUtcMs = Infinity;

  const buildCamera = (frame: SkyFrame, state: SkyState, viewport: Viewport): SkyCamera => {
    if (Math.abs(frame.utcMs - precessionUtcMs) > DAY_MS) {
      equatorOfDateToJ2000.copy(computeJ2000ToEquatorOfDate(frame.utcMs)).transpose();
      precessionUtcMs = frame.utcMs;
    }
    const j2000ToHorizontal = computeJ2000ToHorizontal(frame.utcMs, state.observer);
    viewToHorizontal.makeRotationFromQuaternion(frame.viewToHorizontal);
    const projectionScalePt = computeProjectionScalePt(frame.fovDeg, viewport);
    const halfDiagonalPt = Math.hypot(viewport.widthPt, viewport.heightPt) / 2;
    return {
      viewport,
      fovDeg: frame.fovDeg,
      projectionScalePt,
      viewRadiusRad: 2 * Math.atan(halfDiagonalPt / projectionScalePt),
      j2000ToHorizontal,
      equatorOfDateToHorizontal: j2000ToHorizontal.clone().multiply(equatorOfDateToJ2000),
      horizontalToView: new Matrix3().setFromMatrix4(viewToHorizontal).transpose(),
      centerDirection: new Vector3().setFromMatrixColumn(viewToHorizontal, 2).negate(),
    };
  };

  const buildBodies = (
    utcMs: number,
    state: SkyState,
    camera: SkyCamera,
    zenith: Vector3,
  ): DrawnBody[] => {
    const bodyStates = ephemeris.getStates(utcMs, state.observer, zenith);
    const discs = bodyStates.map(({ direction, angularDiameterDeg }, index) => ({
      bodyId: bodyIds[index]!,
      direction,
      angularDiameterDeg,
    }));
    return discs.map((disc, index) => {
      const direction = convertToHorizontal(disc.direction.clone(), ReferenceFrame.J2000, camera);
      const isNearView =
        direction.angleTo(camera.centerDirection) < camera.viewRadiusRad + DISC_MARGIN_RAD;
      const otherDiscs = isNearView ? discs : [];
      const starDirections = isNearView && disc.bodyId === 'moon' ? brightStarDirections : [];
      const pointsPerRadian = computePointsPerRadian(direction, camera);
      return {
        body: catalog.bodies[index]!,
        state: bodyStates[index]!,
        direction,
        radiusPt: computeDiscRadiusPt(disc, otherDiscs, starDirections, pointsPerRadian),
      };
    });
  };

  return (frame, state, viewport, opacities) => {
    const camera = buildCamera(frame, state, viewport);
    const zenith = applyInverseRotation(ZENITH, camera.j2000ToHorizontal);
    const bodies = buildBodies(frame.utcMs, state, camera, zenith);
    const sun = bodies[bodyIds.indexOf('sun')]!;
    const moon = bodies[bodyIds.indexOf('moon')]!;
    const sunAltitudeDeg = convertVectorToHorizontal(sun.direction).altitudeDeg;
    const sunlightRatio = computeSunlightRatio(sun.state, moon.state);
    const totalityAltitudeDeg = Math.min(sunAltitudeDeg, TOTALITY_SUN_ALTITUDE_DEG);
    computeLighting(lerp(totalityAltitudeDeg, sunAltitudeDeg, sunlightRatio), lighting);
    const limitingMagnitude = lerp(
      DARK_SKY_LIMITING_MAGNITUDE,
      lighting.limitingMagnitude,
      opacities.atmosphere,
    );
    return {
      state,
      utcMs: frame.utcMs,
      camera,
      opacities,
      bodies,
      sun,
      sunAltitudeDeg,
      sunlightRatio,
      earthShadow: computeEarthShadow(sun.state, moon.state, zenith),
      lighting,
      limitingMagnitude,
      darkness: smoothstep(
        limitingMagnitude,
        DARKNESS_ONSET_MAGNITUDE,
        DARK_SKY_LIMITING_MAGNITUDE,
      ),
      zoomGainMag: computeZoomGainMag(frame.fovDeg),
    };
  };
};
