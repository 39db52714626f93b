import { useTimeStore } from '@/stores/time.store';

import {
  clampManualTime,
  getSkyUtcMs,
  pausePlayback,
  returnToLiveTime,
  setManualTime,
  setPlaybackSpeed,
  startPlayback,
  stepDays,
  stepHours,
} from './time';

const MADRID_ZONE = 'Europe/Madrid';

let nowMs;
const clock = { getNowMs: () => nowMs };

const getSkyUtc = () => new Date(getSkyUtcMs(clock)).toISOString().replace(':00.000', '');

beforeEach(() => {
  nowMs = Date.parse('2027-01-15T22:00Z');
  useTimeStore.setState(useTimeStore.getInitialState());
});

describe('manual time', () => {
  it('stands still while the clock runs', () => {
    stepHours(clock, 1, MADRID_ZONE);
    nowMs += 60_000;
    expect(getSkyUtc()).toBe('2027-01-15T23:00Z');
  });

  it('follows the clock again after returnToLiveTime', () => {
    startPlayback(clock, 1, MADRID_ZONE);
    returnToLiveTime();
    nowMs += 60_000;
    expect(getSkyUtc()).toBe('2027-01-15T22:01Z');
  });

  it.each(['2027-03-28T00:30Z', '2027-10-31T00:30Z'])(
    'returns to %s after +1 and −1 hour across a clock change',
    (startUtc) => {
      setManualTime(Date.parse(startUtc), MADRID_ZONE);
      stepHours(clock, 1, MADRID_ZONE);
      stepHours(clock, -1, MADRID_ZONE);
      expect(getSkyUtc()).toBe(startUtc);
    },
  );

  it('stays within 2100 after a change to a zone that is further east', () => {
    setManualTime(Date.parse('2100-12-31T23:00Z'), 'UTC');
    clampManualTime(clock, 'Asia/Tokyo');
    expect(getSkyUtc()).toBe('2100-12-31T14:59Z');
  });

  it('stops a day step at the end of 2100', () => {
    setManualTime(Date.parse('2100-12-31T12:00Z'), 'UTC');
    stepDays(clock, 1, 'UTC');
    expect(getSkyUtc()).toBe('2100-12-31T23:59Z');
  });

  it('stops an hour step at the start of 1900', () => {
    setManualTime(Date.parse('1900-01-01T00:30Z'), 'UTC');
    stepHours(clock, -1, 'UTC');
    expect(getSkyUtc()).toBe('1900-01-01T00:00Z');
  });
});

describe('playback', () => {
  it.each([
    ['minute', 1, '2027-01-15T22:02Z'],
    ['tenMinutes', 1, '2027-01-15T22:20Z'],
    ['hour', -1, '2027-01-15T20:00Z'],
    ['day', 1, '2027-01-17T22:00Z'],
  ])('at speed %s in direction %i reaches %s in 2 s', (speed, direction, expectedUtc) => {
    setPlaybackSpeed(clock, speed);
    startPlayback(clock, direction, MADRID_ZONE);
    nowMs += 2000;
    expect(getSkyUtc()).toBe(expectedUtc);
  });

  it('does not write the store when a frame reads the time', () => {
    startPlayback(clock, 1, MADRID_ZONE);
    const initialState = useTimeStore.getState();
    nowMs += 16;
    getSkyUtcMs(clock);
    expect(useTimeStore.getState()).toBe(initialState);
  });

  it('applies a new speed only from the change on', () => {
    startPlayback(clock, 1, MADRID_ZONE);
    nowMs += 1000;
    setPlaybackSpeed(clock, 'hour');
    nowMs += 1000;
    expect(getSkyUtc()).toBe('2027-01-15T23:10Z');
  });

  it('reverses from the time that it has reached', () => {
    startPlayback(clock, 1, MADRID_ZONE);
    nowMs += 3000;
    startPlayback(clock, -1, MADRID_ZONE);
    nowMs += 1000;
    expect(getSkyUtc()).toBe('2027-01-15T22:20Z');
  });

  it('keeps the time of the pause', () => {
    startPlayback(clock, 1, MADRID_ZONE);
    nowMs += 1000;
    pausePlayback(clock);
    nowMs += 3_600_000;
    expect(getSkyUtc()).toBe('2027-01-15T22:10Z');
  });

  it('leaves live time running on pausePlayback', () => {
    pausePlayback(clock);
    nowMs += 60_000;
    expect(getSkyUtc()).toBe('2027-01-15T22:01Z');
  });

  it.each([
    [1, '2101-01-01T06:59Z'],
    [-1, '1900-01-01T07:00Z'],
  ])("in direction %i stops at the limit of the observer's zone", (direction, expectedUtc) => {
    setPlaybackSpeed(clock, 'day');
    startPlayback(clock, direction, 'America/Denver');
    nowMs += 86_400_000;
    expect(getSkyUtc()).toBe(expectedUtc);
  });
});
