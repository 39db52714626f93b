import * as v from 'valibot';

import { formatCoordinates } from '@/helpers/coordinateFormat';
import {
  createUniqueName,
  ElevationSchema,
  getNameKey,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
} from '@/helpers/placeRules';
import { findTimeZone } from '@/helpers/placeTimeZone';
import type { Place } from '@/types/place';

import { JsonArraySchema, type RecoverValue, type StoredDocument } from './storedDocument';

const UNKNOWN_TIMESTAMP = new Date(0).toISOString();

/** Only the coordinates have no default, so a record that has them is never dropped. */
const RecordSchema = v.looseObject({ latitudeDeg: LatitudeSchema, longitudeDeg: LongitudeSchema });
const TextSchema = v.pipe(v.string(), v.nonEmpty());
const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
const BooleanSchema = v.boolean();

const restorePlaces = (json: unknown, recoverValue: RecoverValue): Place[] => {
  const placesById = new Map<string, Place>();
  const nameKeys = new Set<string>();
  let hasActivePlace = false;

  for (const item of recoverValue(JsonArraySchema, json, [])) {
    const record = recoverValue(RecordSchema, item, null);
    if (!record) continue;

    let id = recoverValue(TextSchema, record.id, 'recovered');
    while (placesById.has(id)) id += `-${placesById.size}`;
    const name = recoverValue(NameSchema, record.name, null) ?? formatCoordinates(record);
    const place: Place = {
      id,
      name: createUniqueName(name, nameKeys),
      latitudeDeg: record.latitudeDeg,
      longitudeDeg: record.longitudeDeg,
      elevationM: recoverValue(ElevationSchema, record.elevationM, 0),
      // A zone that the bundled data lacks stays stored, and is resolved where it is used.
      timeZone: recoverValue(TextSchema, record.timeZone, null) ?? findTimeZone(record),
      isActive: recoverValue(BooleanSchema, record.isActive, false) && !hasActivePlace,
      createdAt: recoverValue(TimestampSchema, record.createdAt, UNKNOWN_TIMESTAMP),
      updatedAt: recoverValue(TimestampSchema, record.updatedAt, UNKNOWN_TIMESTAMP),
    };

    placesById.set(id, place);
    nameKeys.add(getNameKey(place.name));
    hasActivePlace ||= place.isActive;
  }
  return [...placesById.values()];
};

export const PLACES_DOCUMENT: StoredDocument<Place[]> = {
  key: 'places',
  restoreValue: restorePlaces,
};
