import { GeoVector, ObserverVector } from 'astronomy-engine';
import { Vector3 } from 'three';

import { HOUR_MS } from '@/helpers/timeUnits';
import type { SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { computeAngularRadiusDeg } from './bodyState';
import { J2000_UTC_MS } from './constants';
import { createEngineObserver, createEngineTime, ENGINE_BODIES } from './engine';
import type { HorizontalCoordinates } from './frames';
import {
  computeJ2000ToHorizontal,
  convertHorizontalToVector,
  convertVectorToHorizontal,
} from './frames';
import { computeApparentFixedDirection } from './objectPosition';
import { applyRefraction } from './refraction';
import type { TimeFunction, TimeInterval } from './timeSearch';
import { findRoot, isWithinInterval, listGridIntervals } from './timeSearch';

/** `altitudeDeg` includes refraction. */
export interface TrackPoint extends HorizontalCoordinates {
  utcMs: number;
}

/** The path of one object across one observer's sky. */
export interface Track {
  getPoint: (utcMs: number) => TrackPoint;
  getAirlessAltitudeDeg: TimeFunction;
  /** Positive between rise and set, which refer to the upper limb. */
  getHorizonClearanceDeg: TimeFunction;
  /** Returns the times of the upper meridian transits. */
  findTransits: (interval: TimeInterval) => number[];
}

const SIDEREAL_DAY_MS = 86_164_090.5;
/** The value that almanacs use for rise and set. */
const HORIZON_REFRACTION_DEG = 34 / 60;
/** Linear interpolation over this span moves the Moon by less than 10″. */
const NODE_SPACING_MS = 4 * HOUR_MS;

const computeEarthRotationRad = (utcMs: number): number => (2 * Math.PI * utcMs) / SIDEREAL_DAY_MS;

const computeGeocentricVector = (object: SkyObject, utcMs: number): Vector3 =>
  object.kind === 'body'
    ? new Vector3().copy(
        GeoVector(ENGINE_BODIES[object.id], createEngineTime(utcMs), /* aberration */ true),
      )
    : computeApparentFixedDirection(object, utcMs);

/** From the Earth's center, in astronomical units. It is constant in the horizontal frame. */
const computeObserverVector = (position: GeoPosition): Vector3 => {
  const time = createEngineTime(J2000_UTC_MS);
  return new Vector3()
    .copy(ObserverVector(time, createEngineObserver(position), /* ofdate */ false))
    .applyMatrix3(computeJ2000ToHorizontal(J2000_UTC_MS, position));
};

/**
 * Searches and curves need hundreds of positions. A track evaluates the ephemeris only at nodes a
 * few hours apart, and interpolates between them with the Earth's rotation taken out.
 */
export const createTrack = (object: SkyObject, position: GeoPosition): Track => {
  const polarAxis = convertHorizontalToVector({ altitudeDeg: position.latitudeDeg, azimuthDeg: 0 });
  const parallaxOffset = object.kind === 'body' ? computeObserverVector(position) : new Vector3();
  const nodesByIndex = new Map<number, Vector3>();
  const sharedVector = new Vector3();

  const getNode = (index: number): Vector3 => {
    let node = nodesByIndex.get(index);
    if (!node) {
      const utcMs = index * NODE_SPACING_MS;
      node = computeGeocentricVector(object, utcMs)
        .applyMatrix3(computeJ2000ToHorizontal(utcMs, position))
        .applyAxisAngle(polarAxis, computeEarthRotationRad(utcMs));
      nodesByIndex.set(index, node);
    }
    return node;
  };

  /** Topocentric and airless, in the horizontal frame. The next call overwrites the result. */
  const getVector = (utcMs: number): Vector3 => {
    const index = Math.floor(utcMs / NODE_SPACING_MS);
    return sharedVector
      .lerpVectors(getNode(index), getNode(index + 1), utcMs / NODE_SPACING_MS - index)
      .applyAxisAngle(polarAxis, -computeEarthRotationRad(utcMs))
      .sub(parallaxOffset);
  };

  const getEastComponent: TimeFunction = (utcMs) => getVector(utcMs).x;

  return {
    getPoint: (utcMs) => {
      const { altitudeDeg, azimuthDeg } = convertVectorToHorizontal(getVector(utcMs));
      return { utcMs, altitudeDeg: applyRefraction(altitudeDeg), azimuthDeg };
    },
    getAirlessAltitudeDeg: (utcMs) => convertVectorToHorizontal(getVector(utcMs)).altitudeDeg,
    getHorizonClearanceDeg: (utcMs) => {
      const vector = getVector(utcMs);
      const hasLimb = object.kind === 'body' && (object.id === 'sun' || object.id === 'moon');
      const radiusDeg = hasLimb ? computeAngularRadiusDeg(object.id, vector.length()) : 0;
      return convertVectorToHorizontal(vector).altitudeDeg + radiusDeg + HORIZON_REFRACTION_DEG;
    },
    findTransits: (interval) =>
      listGridIntervals(interval, NODE_SPACING_MS)
        .filter(({ startUtcMs }) => getEastComponent(startUtcMs) > 0)
        .flatMap((part) => findRoot(getEastComponent, part) ?? [])
        .filter((utcMs) => isWithinInterval(utcMs, interval)),
  };
};
