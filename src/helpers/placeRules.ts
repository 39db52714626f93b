import * as v from 'valibot';

import type { Place } from '@/types/place';

import { MAX_ENTRY_LENGTH } from './numericText';
import { createRangeSchema } from './rangeSchema';

/** The fields of a place that the user edits. */
export type PlaceInput = Omit<Place, 'id' | 'isActive' | 'createdAt' | 'updatedAt'>;

export const MAX_PLACE_COUNT = 1000;
const MAX_NAME_LENGTH = 40;

// The form and the storage share these rules. Each message is a key of `places:errors`.
export const LatitudeSchema = createRangeSchema({ min: -90, max: 90 }, 'latitudeRange');
export const LongitudeSchema = createRangeSchema({ min: -180, max: 180 }, 'longitudeRange');
export const ElevationSchema = createRangeSchema({ min: -500, max: 9000 }, 'elevationRange');

/** Control characters, and the invisible marks that text pasted from a web page carries. */
const BLANK_RUN = /[\s\u0000-\u001f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]+/g;

const cleanName = (name: string): string => name.replace(BLANK_RUN, ' ').trim().normalize('NFC');

export const NameSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_ENTRY_LENGTH, 'textTooLong'),
  v.transform(cleanName),
  v.nonEmpty('nameEmpty'),
  v.check((name) => [...name].length <= MAX_NAME_LENGTH, 'nameTooLong'),
);

/** Two names are the same if their keys are equal. */
export const getNameKey = (name: string): string => name.normalize('NFKC').toUpperCase();

/** Returns `name`, shortened to the limit and numbered ("Springfield 2") if its key is taken. */
export const createUniqueName = (name: string, takenKeys: ReadonlySet<string>): string => {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? '' : ` ${copyNumber}`;
    const characters = [...name].slice(0, MAX_NAME_LENGTH - suffix.length);
    const candidate = characters.join('').trimEnd() + suffix;
    if (!takenKeys.has(getNameKey(candidate))) return candidate;
  }
};
