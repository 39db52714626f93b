export interface GeoPosition {
  latitudeDeg: number;
  /** East is positive. */
  longitudeDeg: number;
  elevationM: number;
}

export interface Place extends GeoPosition {
  /** UUID. */
  id: string;
  name: string;
  /** IANA identifier. */
  timeZone: string;
  isActive: boolean;
  /** ISO 8601. */
  createdAt: string;
  /** ISO 8601. */
  updatedAt: string;
}

/** The position that the sky is drawn for, and the zone that times are shown in. */
export interface Observer extends GeoPosition {
  /** IANA identifier that the bundled zone data contains. */
  timeZone: string;
  /** `fallback` is latitude 0, longitude 0: there is no active place and no fix. */
  source: 'place' | 'fix' | 'fallback';
  /** Null unless `source` is `place`. */
  placeName: string | null;
}
