import { findBestView } from '@/astronomy/bestViews';
import { generateEvents } from '@/astronomy/events/generateEvents';
import type { SkyEvent } from '@/astronomy/events/types';
import { computeNight, type Night } from '@/astronomy/night';
import { getDateTimeFields, YEAR_RANGE } from '@/helpers/timeSteps';
import { DAY_MS, HOUR_MS } from '@/helpers/timeUnits';
import type { Catalog } from '@/types/catalog';
import type { GeoPosition } from '@/types/place';

export interface CalendarEntry {
  event: SkyEvent;
  /** When to look, for an event that lasts for days and can be seen from here. */
  bestUtcMs: number | null;
  /** The search for `bestUtcMs` found the object never up in a dark sky. */
  isUnobservable: boolean;
}

export interface CalendarMonth {
  key: string;
  /** The time of the month's first event. */
  utcMs: number;
  entries: CalendarEntry[];
}

/** These look the same for a day or more, and their exact instant often falls in daylight. */
const LONG_EVENT_KINDS: SkyEvent['kind'][] = [
  'meteorShower',
  'opposition',
  'greatestElongation',
  'conjunction',
];
/** An event up to this long after sunrise is nearer to the night before than to the next. */
const MORNING_DURATION_MS = 6 * HOUR_MS;

const createEntry = (event: SkyEvent, position: GeoPosition): CalendarEntry => {
  const isNearSun = event.kind === 'conjunction' && event.isNearSun;
  if (isNearSun || !LONG_EVENT_KINDS.includes(event.kind)) {
    return { event, bestUtcMs: null, isUnobservable: false };
  }
  const nearestNight = computeNight(event.utcMs - MORNING_DURATION_MS, position);
  const target =
    event.kind === 'meteorShower' ? { ...event.object, ...event.radiant } : event.object;
  const view = findBestView(target, nearestNight, position);
  return { event, bestUtcMs: view?.utcMs ?? null, isUnobservable: view === null };
};

/**
 * Searches 12 months, from the day before `night`, in short steps. Each step yields all entries
 * found so far: the same array until one is added.
 */
export function* generateCalendar(
  catalog: Catalog,
  night: Night,
  position: GeoPosition,
): Generator<CalendarEntry[], void> {
  let entries: CalendarEntry[] = [];
  const listedEvents = new Set<SkyEvent>();
  for (const events of generateEvents(catalog, night.midnightUtcMs - DAY_MS, position)) {
    yield entries;
    for (const event of events.filter((foundEvent) => !listedEvents.has(foundEvent))) {
      listedEvents.add(event);
      entries = [...entries, createEntry(event, position)];
      yield entries.sort((first, second) => first.event.utcMs - second.event.utcMs);
    }
  }
}

const getEndUtcMs = ({ event, bestUtcMs }: CalendarEntry): number =>
  'span' in event ? event.span.endUtcMs : Math.max(event.utcMs, bestUtcMs ?? event.utcMs);

/** Groups by local month the entries that are not over at `utcMs`, up to the last supported year. */
export const groupUpcomingEntries = (
  entries: CalendarEntry[],
  utcMs: number,
  timeZone: string,
): CalendarMonth[] => {
  const monthsByKey = new Map<string, CalendarMonth>();
  for (const entry of entries) {
    const { year, monthIndex } = getDateTimeFields(entry.event.utcMs, timeZone);
    if (getEndUtcMs(entry) < utcMs || year > YEAR_RANGE.max) continue;
    const key = `${year}-${monthIndex}`;
    const month = monthsByKey.get(key) ?? { key, utcMs: entry.event.utcMs, entries: [] };
    month.entries.push(entry);
    monthsByKey.set(key, month);
  }
  return [...monthsByKey.values()];
};
