import { computeAltitudeCurve } from '@/astronomy/altitudeCurve';
import { type BodyState, computeBodyState } from '@/astronomy/bodyState';
import { findConstellationId } from '@/astronomy/constellationLookup';
import { computeMoonPhase, type MoonPhase } from '@/astronomy/moonPhase';
import { computeNight, type Night } from '@/astronomy/night';
import { computeObjectPosition, type ObjectPosition } from '@/astronomy/objectPosition';
import { computePass, type Pass } from '@/astronomy/pass';
import type { TrackPoint } from '@/astronomy/track';
import { getObjectType } from '@/helpers/objectType';
import type { Catalog, Constellation, SkyObject, Star } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

/** The chart smooths the line, and mounts several views for each point. */
const CURVE_POINT_COUNT = 25;

export interface ObjectDetails {
  object: SkyObject;
  utcMs: number;
  position: ObjectPosition;
  pass: Pass;
  night: Night;
  /** Spans `night.window`. */
  altitudeCurve: TrackPoint[];
  /** Null for a constellation or an asterism. */
  constellation: Constellation | null;
  /** Null unless the object is a constellation or an asterism. */
  brightestStar: Star | null;
  bodyState: BodyState | null;
  moonPhase: MoonPhase | null;
}

const findBrightestStar = (catalog: Catalog, object: SkyObject): Star | null => {
  if (!('lines' in object)) return null;
  // The lines of a constellation can include a neighbor's star, as Pegasus includes Alpheratz.
  const stars = [...new Set(object.lines.flat())]
    .flatMap((starId) => catalog.starsById.get(starId) ?? [])
    .sort((first, second) => first.magnitude - second.magnitude);
  return (
    stars.find((star) => object.kind === 'asterism' || findConstellationId(star) === object.id) ??
    null
  );
};

/** Returns all the data of the object sheet. */
export const computeObjectDetails = (
  catalog: Catalog,
  object: SkyObject,
  utcMs: number,
  observer: GeoPosition,
): ObjectDetails => {
  const position = computeObjectPosition(object, utcMs, observer);
  const night = computeNight(utcMs, observer);
  const constellationId = 'lines' in object ? null : findConstellationId(position.j2000);
  return {
    object,
    utcMs,
    position,
    pass: computePass(object, utcMs, observer),
    night,
    altitudeCurve: computeAltitudeCurve(object, night.window, observer, CURVE_POINT_COUNT),
    constellation: catalog.constellations.find(({ id }) => id === constellationId) ?? null,
    brightestStar: findBrightestStar(catalog, object),
    bodyState: object.kind === 'body' ? computeBodyState(object.id, utcMs, observer) : null,
    moonPhase: getObjectType(object) === 'moon' ? computeMoonPhase(utcMs) : null,
  };
};
