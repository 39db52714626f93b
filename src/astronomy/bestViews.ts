import { PLANETS } from '@/catalog/bodies';
import { listShowpieces } from '@/catalog/showpieces';
import type { Body, Catalog, DeepSkyObject, SkyObject } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

import type { Night } from './night';
import { computeObjectPosition } from './objectPosition';
import type { TimeInterval } from './timeSearch';
import type { Track, TrackPoint } from './track';
import { createTrack } from './track';

/** When and where an object is best seen during a night. */
export interface BestView<ObjectType extends SkyObject = SkyObject> extends TrackPoint {
  object: ObjectType;
  magnitude: number | null;
}

/** Lower than this, haze and terrain hide an object. */
const MIN_ALTITUDE_DEG = 4;
/** From this altitude up, a darker sky matters more than a higher position. */
const GOOD_ALTITUDE_DEG = 25;
/** The Moon and Venus, which show as soon as the Sun has set. */
const SUNSET_MAGNITUDE_LIMIT = -3.5;
const CIVIL_DUSK_MAGNITUDE_LIMIT = 1;
const NAKED_EYE_MAGNITUDE_LIMIT = 5;

/** Returns the periods in which the object can be seen, darkest first. */
const listViewingPeriods = (
  object: SkyObject,
  magnitude: number,
  night: Night,
): (TimeInterval | null)[] => {
  const { civil, nautical, astronomical } = night.duskToDawn;
  if (night.kind === 'polarDay') return [];
  if (object.kind === 'deepSky') {
    const isDiffuse = object.type !== 'openCluster' && object.type !== 'starGroup';
    return [...(isDiffuse ? night.moonlessIntervals : []), astronomical ?? nautical];
  }
  if (magnitude <= SUNSET_MAGNITUDE_LIMIT) return [civil ?? night.span];
  if (magnitude <= CIVIL_DUSK_MAGNITUDE_LIMIT) return [nautical, civil];
  return [astronomical, nautical];
};

const findHighestPoint = (track: Track, period: TimeInterval): TrackPoint =>
  [period.startUtcMs, ...track.findTransits(period), period.endUtcMs]
    .map(track.getPoint)
    .reduce((highest, point) => (point.altitudeDeg > highest.altitudeDeg ? point : highest));

/** Returns null if `object` is never up in a sky that is dark enough for it. */
export const findBestView = <ObjectType extends SkyObject>(
  object: ObjectType,
  night: Night,
  position: GeoPosition,
): BestView<ObjectType> | null => {
  const { magnitude } = computeObjectPosition(object, night.midnightUtcMs, position);
  const track = createTrack(object, position);
  const points = listViewingPeriods(object, magnitude ?? Infinity, night)
    .filter((period) => period !== null)
    .map((period) => findHighestPoint(track, period));

  // The last period contains the others, so its point is the highest.
  const point = points.find(({ altitudeDeg }) => altitudeDeg >= GOOD_ALTITUDE_DEG) ?? points.at(-1);
  return point && point.altitudeDeg >= MIN_ALTITUDE_DEG ? { ...point, object, magnitude } : null;
};

/** Returns the planets in the order of their best times. One that needs optics must stand high. */
export const listVisiblePlanets = (night: Night, position: GeoPosition): BestView<Body>[] =>
  PLANETS.flatMap((planet) => findBestView(planet, night, position) ?? [])
    .filter(
      ({ magnitude, altitudeDeg }) =>
        (magnitude ?? Infinity) <= NAKED_EYE_MAGNITUDE_LIMIT || altitudeDeg >= GOOD_ALTITUDE_DEG,
    )
    .sort((first, second) => first.utcMs - second.utcMs);

/** Returns the finest objects that stand high in a dark sky, finest first. */
export const listBestDeepSkyObjects = (
  catalog: Catalog,
  night: Night,
  position: GeoPosition,
  maxCount = 8,
): BestView<DeepSkyObject>[] => {
  const views: BestView<DeepSkyObject>[] = [];
  for (const object of listShowpieces(catalog)) {
    if (views.length >= maxCount) break;
    const view = findBestView(object, night, position);
    if (view && view.altitudeDeg >= GOOD_ALTITUDE_DEG) views.push(view);
  }
  return views;
};
