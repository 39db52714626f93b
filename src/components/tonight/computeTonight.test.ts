import { MADRID, TROMSO } from '@/astronomy/fixtures/scenes';
import { listNightMilestones } from '@/components/time/listNightMilestones';
import { createTimeFormat } from '@/helpers/timeFormat';

import { computeTonight } from './computeTonight';
import { describeNight } from './describeNight';

const TIME_FORMAT = createTimeFormat('Europe/Madrid', { locale: 'en-GB', uses24HourClock: true });

const SOUTH_POLE = { latitudeDeg: -90, longitudeDeg: 0, elevationM: 0 };

const getNight = (utc, position) => computeTonight(Date.parse(utc), position).night;

const listMilestoneNames = (night) =>
  listNightMilestones(night)
    .map(({ name }) => name)
    .join(' ');

describe('computeTonight', () => {
  it('returns the night in progress at 02:00', () => {
    expect(computeTonight(Date.parse('2027-01-16T02:00+01:00'), MADRID)).toEqual(
      computeTonight(Date.parse('2027-01-15T15:00+01:00'), MADRID),
    );
  });

  it('lists nothing to see in a polar day', () => {
    expect(computeTonight(Date.parse('2027-06-21T22:00Z'), TROMSO)).toMatchObject({
      moonView: null,
      planetViews: [],
    });
  });
});

describe('describeNight', () => {
  it.each([
    [
      'a first quarter',
      '2027-01-15T22:00Z',
      MADRID,
      /^4 h 5\d min of moonless darkness: 02:0\d to /,
    ],
    [
      'a full Moon',
      '2027-01-22T22:00Z',
      MADRID,
      /^A moonlit night: The Moon is up through all 11 h/,
    ],
    ['a bright night', '2027-04-25T22:00Z', TROMSO, /^Twilight all night: /],
    ['a polar day', '2027-06-21T22:00Z', TROMSO, /^The Sun does not set: /],
    [
      'a polar night',
      '2027-12-21T22:00Z',
      TROMSO,
      /darkness: 16:55 to 03:35\nThe Sun does not rise$/,
    ],
    ['a whole day of darkness', '2027-06-21T22:00Z', SOUTH_POLE, /all 24 h of darkness/],
  ])('describes %s', (_, utc, position, expected) => {
    const { headline, detail } = describeNight(getNight(utc, position), TIME_FORMAT);
    expect(`${headline}: ${detail}`).toMatch(expected);
  });
});

describe('listNightMilestones', () => {
  it('orders the moonset among the twilights', () => {
    expect(listMilestoneNames(getNight('2027-01-15T22:00Z', MADRID))).toBe(
      'sunset civilDusk nauticalDusk fullDarkness moonset firstLight nauticalDawn civilDawn sunrise',
    );
  });

  it('has no sunset or sunrise in a polar night', () => {
    expect(listMilestoneNames(getNight('2027-12-27T22:00Z', TROMSO))).toBe(
      'civilDusk nauticalDusk fullDarkness firstLight nauticalDawn civilDawn',
    );
  });

  it('has only the lowest Sun in a polar day', () => {
    expect(listMilestoneNames(getNight('2027-06-19T22:00Z', TROMSO))).toBe('lowestSun');
  });
});
