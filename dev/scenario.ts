import * as v from 'valibot';

import { LOCATION_STATUSES } from './createFakeLocation';
import { NumberSchema, SENSOR_QUERY_ENTRIES } from './sensors/sensorScenario';

const ScenarioSchema = v.object({
  startUtc: v.optional(v.pipe(v.string(), v.transform(Date.parse), v.number())),
  timeZone: v.optional(v.string()),
  // Madrid.
  latitudeDeg: v.optional(NumberSchema, '40.42'),
  longitudeDeg: v.optional(NumberSchema, '-3.70'),
  locationStatus: v.optional(v.picklist(LOCATION_STATUSES), 'granted'),
  /** A data asset or texture whose first read fails. */
  failingAsset: v.optional(v.string()),
  ...SENSOR_QUERY_ENTRIES,
});

export type Scenario = v.InferOutput<typeof ScenarioSchema>;
export type ScenarioQuery = Partial<Record<keyof Scenario, string | number | boolean>>;

/** Reads the parameters of the preview's URL query, which docs/development.md lists. */
export const parseScenario = (query: ScenarioQuery): Scenario =>
  v.parse(
    ScenarioSchema,
    Object.fromEntries(Object.entries(query).map(([name, value]) => [name, String(value)])),
  );
