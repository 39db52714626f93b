export interface ClockPreferences {
  /** BCP 47 language tag. */
  locale: string;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date`. Absent if the device reports none. */
  firstWeekdayIndex?: number;
}

export interface Clock {
  /** Real UTC time, in milliseconds since 1970. */
  getNowMs(): number;
  /** IANA identifier of the device's zone. */
  getTimeZone(): string;
  getPreferences(): ClockPreferences;
}
