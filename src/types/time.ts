/** Session only. */
export interface TimeState {
  live: boolean;
  /** The manual time, in ISO 8601. Unused while `live` is true. */
  utc: string;
}
