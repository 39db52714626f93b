import { MADRID } from '@/astronomy/fixtures/scenes';
import { computeNight } from '@/astronomy/night';
import { computeObjectPosition } from '@/astronomy/objectPosition';
import { getBody } from '@/catalog/bodies';
import { loadCatalog } from '@/catalog/loadCatalog';
import { createTimeFormat } from '@/helpers/timeFormat';

import { readDataAsset } from '../../../dev/nodeAssets';
import { describeEvent } from './describeEvent';
import { generateCalendar, groupUpcomingEntries } from './generateCalendar';

const TIME_ZONE = 'Europe/Madrid';
const TIME_FORMAT = createTimeFormat(TIME_ZONE, { locale: 'en-GB', uses24HourClock: true });

const listEntries = async (position) => {
  const night = computeNight(Date.parse('2027-01-15T22:00Z'), position);
  return [...generateCalendar(await loadCatalog(readDataAsset), night, position)].at(-1);
};

let entries;
beforeAll(async () => {
  entries = await listEntries(MADRID);
});

const getTitle = ({ event }) => describeEvent(event, MADRID.latitudeDeg, TIME_FORMAT).title;

const findEntry = (title) => entries.find((entry) => getTitle(entry) === title);

describe('generateCalendar', () => {
  it.each([
    ['Full Moon', '22 Jan 2027'],
    ['Mercury at greatest elongation', '3 Feb 2027'],
    ['Mars at opposition', '19 Feb 2027'],
    ['Penumbral lunar eclipse', '21 Feb 2027'],
    ['March equinox', '20 Mar 2027'],
    ['Perseids', '13 Aug 2027'],
    ['Venus meets Mars', '25 Nov 2027'],
  ])('lists "%s" on %s', (title, expectedDate) => {
    expect(TIME_FORMAT.formatDate(findEntry(title).event.utcMs)).toBe(expectedDate);
  });

  it('gives an opposition in daylight a best time in the dark', () => {
    const { event, bestUtcMs } = findEntry('Mars at opposition');
    const getSunAltitudeDeg = (utcMs) =>
      computeObjectPosition(getBody('sun'), utcMs, MADRID).altitudeDeg;
    expect(getSunAltitudeDeg(event.utcMs)).toBeGreaterThan(0);
    expect(getSunAltitudeDeg(bestUtcMs)).toBeLessThan(-18);
  });

  it('marks the showers whose radiants stay too low as unobservable', async () => {
    const southernEntries = await listEntries({ ...MADRID, latitudeDeg: -34 });
    const names = southernEntries
      .filter((entry) => entry.isUnobservable)
      .map(({ event }) => event.name);
    expect(names).toEqual(expect.arrayContaining(['Perseids', 'Quadrantids', 'Ursids']));
  });
});

describe('groupUpcomingEntries', () => {
  const getFirstTitle = (utc) =>
    getTitle(groupUpcomingEntries(entries, Date.parse(utc), TIME_ZONE)[0].entries[0]);

  it('keeps an eclipse that is past its peak but in progress', () => {
    expect(getFirstTitle('2027-08-02T09:30Z')).toBe('Partial solar eclipse');
  });

  it('drops an event that is over', () => {
    expect(getFirstTitle('2027-01-15T22:00Z')).toBe('Full Moon');
  });

  it('drops an event after the year 2100', () => {
    const entry = { event: { utcMs: Date.parse('2100-12-31T23:30Z') }, bestUtcMs: null };
    expect(groupUpcomingEntries([entry], 0, TIME_ZONE)).toEqual([]);
  });
});

describe('describeEvent', () => {
  it.each([
    [40, 'The shortest night of the year'],
    [-34, 'The longest night of the year'],
  ])('describes the June solstice at latitude %i°', (latitudeDeg, expected) => {
    expect(describeEvent(findEntry('June solstice').event, latitudeDeg, TIME_FORMAT).detail).toBe(
      expected,
    );
  });
});
