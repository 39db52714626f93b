/** Madrid at 23:00 local time: Orion stands in the south, and Jupiter in the east. */
export const DEFAULT_SCENE = {
  startUtc: '2027-01-15T22:00:00Z',
  latitudeDeg: 40.42,
  longitudeDeg: -3.7,
};

export const BRITISH_CLOCK_PREFERENCES = {
  locale: 'en-GB',
  uses24HourClock: true,
  firstWeekdayIndex: 1,
};
