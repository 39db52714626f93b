import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';

import type { Coordinates } from './coordinateFormat';

const KNOWN_TIME_ZONES = new Set(moment.tz.names());

export const isKnownTimeZone = (timeZone: string): boolean => KNOWN_TIME_ZONES.has(timeZone);

/** Returns the IANA zone at `coordinates`. Near a border it can be the neighboring one. */
export const findTimeZone = ({ latitudeDeg, longitudeDeg }: Coordinates): string =>
  lookUpTimeZone(latitudeDeg, longitudeDeg);

/** Returns `timeZone` if the bundled zone data has it, and else the zone at `coordinates`. */
export const resolveTimeZone = (timeZone: string, coordinates: Coordinates): string =>
  isKnownTimeZone(timeZone) ? timeZone : findTimeZone(coordinates);

/** Returns text such as "America/Los Angeles". */
export const formatTimeZone = (timeZone: string): string => timeZone.replaceAll('_', ' ');
