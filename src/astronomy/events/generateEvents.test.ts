import { loadCatalog } from '@/catalog/loadCatalog';
import { DAY_MS } from '@/helpers/timeUnits';

import { readDataAsset } from '../../../dev/nodeAssets';
import { computeErrorMinutes, createPosition, DENVER, LUXOR, MADRID } from '../fixtures/scenes';
import { generateEvents } from './generateEvents';

let catalog;
beforeAll(async () => {
  catalog = await loadCatalog(readDataAsset);
});

const listEvents = (startUtcMs, position, durationMs) =>
  [...generateEvents(catalog, startUtcMs, position, durationMs)].at(-1);

const findEventOfDay = (kind, startUtc, position = MADRID) =>
  listEvents(Date.parse(startUtc), position, DAY_MS).find((event) => event.kind === kind);

describe.each(['1900-01-01', '2100-12-31'])('the 12 months from %s', (startUtc) => {
  let events;
  beforeAll(() => {
    events = listEvents(Date.parse(startUtc), MADRID);
  });

  it('are in chronological order', () => {
    expect(events).toEqual([...events].sort((first, second) => first.utcMs - second.utcMs));
  });

  it.each([
    [4, 'season'],
    [12, 'meteorShower'],
  ])('have %d events of the kind %s', (count, kind) => {
    expect(events.filter((event) => event.kind === kind)).toHaveLength(count);
  });
});

it('opens the Perseids on Perseus, in the early hours of 13 August 2026', () => {
  const shower = findEventOfDay('meteorShower', '2026-08-12T12:00Z');

  expect(shower).toMatchObject({ name: 'Perseids', object: { name: 'Perseus' } });
  expect(computeErrorMinutes(shower.utcMs, '2026-08-13T02:00Z')).toBeLessThan(60);
});

it('still lists an event after a jump to its time', () => {
  const opposition = findEventOfDay('opposition', '2027-02-19');

  expect(listEvents(opposition.utcMs, MADRID, DAY_MS)).toContainEqual(opposition);
});

it('lists an eclipse in progress after its peak', () => {
  expect(findEventOfDay('solarEclipse', '2027-08-02T11:00Z', LUXOR)).toMatchObject({
    eclipseKind: 'total',
    visibility: 'whole',
  });
});

it('omits a solar eclipse that happens at night', () => {
  expect(findEventOfDay('solarEclipse', '2027-08-02', createPosition(-10, -148))).toBeUndefined();
});

it('omits a solar eclipse whose shadow misses the position', () => {
  expect(findEventOfDay('solarEclipse', '2027-02-06', DENVER)).toBeUndefined();
});

it('calls an annular eclipse partial where the Sun sets before annularity', () => {
  const eclipse = findEventOfDay('solarEclipse', '2028-01-26', createPosition(43.3, 5.4));

  expect(eclipse).toMatchObject({
    eclipseKind: 'partial',
    visibility: 'part',
    peak: { eclipseKind: 'annular' },
  });
  expect(eclipse.utcMs).toBeLessThan(eclipse.centralPhase.startUtcMs);
});

it.each([
  ['whole', createPosition(35.7, 139.7)],
  ['part', MADRID],
  ['none', createPosition(-34.6, -58.4)],
])('reports the visibility %s of the lunar eclipse of 31 December 2028', (visibility, position) => {
  expect(findEventOfDay('lunarEclipse', '2028-12-31', position).visibility).toBe(visibility);
});
