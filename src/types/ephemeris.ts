import type { BodyId } from './catalog';

export interface BodyPosition {
  bodyId: BodyId;
  /** ISO 8601. */
  utc: string;
  raHours: number;
  decDeg: number;
  distanceAu: number;
  magnitude: number | null;
  /** Always `local`: the app uses no ephemeris service. */
  source: 'local' | 'ephemeris';
}

/** Reserved for positions from an ephemeris service. Nothing writes it. */
export interface EphemerisCache {
  /** Made from `bodyId`, the date and the place id. */
  key: string;
  rows: BodyPosition[];
  /** ISO 8601. */
  fetchedAt: string;
}
