import moment from 'moment-timezone';

import { findTimeZone, resolveTimeZone } from './placeTimeZone';

const MADRID = { latitudeDeg: 40.42, longitudeDeg: -3.7 };

it.each(['America/Phoenix', 'Asia/Calcutta', 'UTC'])('keeps the bundled zone %s', (timeZone) => {
  expect(resolveTimeZone(timeZone, MADRID)).toBe(timeZone);
});

it.each(['Mars/Olympus_Mons', 'GMT+01:00', 'constructor', ''])(
  'replaces the unknown zone %j with the zone at the coordinates',
  (timeZone) => {
    expect(resolveTimeZone(timeZone, MADRID)).toBe('Europe/Madrid');
  },
);

it('finds a bundled zone at every whole degree, including the poles and the date line', () => {
  const foundZones = new Set();
  for (let latitudeDeg = -90; latitudeDeg <= 90; latitudeDeg += 1) {
    for (let longitudeDeg = -180; longitudeDeg <= 180; longitudeDeg += 1) {
      foundZones.add(findTimeZone({ latitudeDeg, longitudeDeg }));
    }
  }
  expect([...foundZones].filter((timeZone) => !moment.tz.zone(timeZone))).toEqual([]);
});
