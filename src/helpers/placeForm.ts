import * as v from 'valibot';

import type { GeoPosition } from '@/types/place';

import type { Coordinates } from './coordinateFormat';
import { parseCoordinate } from './coordinateParser';
import { parseElevation } from './elevationParser';
import {
  ElevationSchema,
  LatitudeSchema,
  LongitudeSchema,
  NameSchema,
  type PlaceInput,
} from './placeRules';
import { findTimeZone } from './placeTimeZone';

/** Parses a text with `parseText`, which returns a number or an error key, then checks its range. */
const createNumberFieldSchema = (
  parseText: (text: string) => number | string,
  rangeSchema: v.GenericSchema<number>,
): v.GenericSchema<string, number> =>
  v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseText(dataset.value);
      if (typeof result === 'number') return result;
      addIssue({ message: result });
      return NEVER;
    }),
    rangeSchema,
  );

const CoordinateFieldsSchema = v.object({
  latitude: createNumberFieldSchema((text) => parseCoordinate(text, 'latitude'), LatitudeSchema),
  longitude: createNumberFieldSchema((text) => parseCoordinate(text, 'longitude'), LongitudeSchema),
});

const TimeZoneOverrideSchema = v.object({
  timeZone: v.string(),
  /** If set, the override lapses when the coordinates move out of this zone. */
  replacedTimeZone: v.nullable(v.string()),
});

type TimeZoneOverride = v.InferOutput<typeof TimeZoneOverrideSchema>;

const chooseTimeZone = (coordinates: Coordinates, override: TimeZoneOverride | null): string => {
  const foundTimeZone = findTimeZone(coordinates);
  const hasLapsed = override?.replacedTimeZone && override.replacedTimeZone !== foundTimeZone;
  return override && !hasLapsed ? override.timeZone : foundTimeZone;
};

export const PlaceFormSchema = v.pipe(
  v.object({
    name: NameSchema,
    /** The name of the town that was picked last. The next town may replace it in `name`. */
    townName: v.string(),
    ...CoordinateFieldsSchema.entries,
    elevation: createNumberFieldSchema(parseElevation, ElevationSchema),
    timeZoneOverride: v.nullable(TimeZoneOverrideSchema),
  }),
  v.transform(({ name, latitude, longitude, elevation, timeZoneOverride }): PlaceInput => {
    const coordinates = { latitudeDeg: latitude, longitudeDeg: longitude };
    const timeZone = chooseTimeZone(coordinates, timeZoneOverride);
    return { name, ...coordinates, elevationM: elevation, timeZone };
  }),
);

export type PlaceFormValues = v.InferInput<typeof PlaceFormSchema>;

export const EMPTY_PLACE_FORM: PlaceFormValues = {
  name: '',
  townName: '',
  latitude: '',
  longitude: '',
  elevation: '',
  timeZoneOverride: null,
};

/** Six decimals resolve 0.1 m, and never print as an exponent. */
export const createCoordinateValues = ({
  latitudeDeg,
  longitudeDeg,
}: Coordinates): Pick<PlaceFormValues, 'latitude' | 'longitude'> => ({
  latitude: String(Number(latitudeDeg.toFixed(6))),
  longitude: String(Number(longitudeDeg.toFixed(6))),
});

export const createPositionValues = (
  position: GeoPosition,
): Pick<PlaceFormValues, 'latitude' | 'longitude' | 'elevation'> => ({
  ...createCoordinateValues(position),
  elevation: String(Number(position.elevationM.toFixed(1))),
});

export const createFormValues = (place: PlaceInput): PlaceFormValues => {
  const foundTimeZone = findTimeZone(place);
  return {
    ...createPositionValues(place),
    name: place.name,
    townName: '',
    timeZoneOverride:
      place.timeZone === foundTimeZone
        ? null
        : { timeZone: place.timeZone, replacedTimeZone: foundTimeZone },
  };
};

/** Returns the zone that saving `values` would store, or null if that is not known yet. */
export const previewTimeZone = (values: PlaceFormValues): string | null => {
  const { success, output } = v.safeParse(CoordinateFieldsSchema, values);
  if (!success) return values.timeZoneOverride?.timeZone ?? null;
  const coordinates = { latitudeDeg: output.latitude, longitudeDeg: output.longitude };
  return chooseTimeZone(coordinates, values.timeZoneOverride);
};
