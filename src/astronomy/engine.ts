import type { AstroTime, RotationMatrix } from 'astronomy-engine';
import { Body, MakeTime, Observer, SetDeltaTFunction } from 'astronomy-engine';
import { Matrix3 } from 'three';

import type { BodyId } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import { computeDeltaTS } from './deltaT';

SetDeltaTFunction(computeDeltaTS);

export const ENGINE_BODIES: Record<BodyId, Body> = {
  sun: Body.Sun,
  moon: Body.Moon,
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
  uranus: Body.Uranus,
  neptune: Body.Neptune,
};

/** astronomy-engine reads a bare number as days since J2000, so `utcMs` needs this conversion. */
export const createEngineTime = (utcMs: number): AstroTime => MakeTime(new Date(utcMs));

export const createEngineObserver = (position: GeoPosition): Observer =>
  new Observer(position.latitudeDeg, position.longitudeDeg, position.elevationM);

/** Both libraries store a rotation column by column. */
export const convertEngineRotation = ({ rot }: RotationMatrix): Matrix3 =>
  new Matrix3().fromArray(rot.flat());
