import { readFileSync } from 'node:fs';
import path from 'node:path';

import { Quaternion } from 'three';
import * as v from 'valibot';

import { getViewCoordinates } from '@/camera/levelView';
import { OrientationTracker } from '@/orientation/orientationTracker';
import { SENSOR_KINDS } from '@/orientation/sensorSample';

import { MADRID_FIELD } from '../testing/trackerRig';
import { createFakeSensors } from './createFakeSensors';
import { parseRecording } from './recording';
import { SENSOR_QUERY_ENTRIES } from './sensorScenario';

const createSensors = (query) =>
  createFakeSensors({
    position: { latitudeDeg: 40.42, longitudeDeg: -3.7, elevationM: 0 },
    startUtcMs: Date.UTC(2027, 0, 15),
    ...v.parse(v.object(SENSOR_QUERY_ENTRIES), query),
  }).sensors;

const readFirstSample = (kind, query) => {
  const onSample = jest.fn();
  createSensors(query).subscribe(kind, onSample);
  jest.advanceTimersByTime(50);
  return onSample.mock.calls[0][0];
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it.each([
  ['android', 1],
  ['ios', -1],
])('reports gravity on a face-up %s phone as z = %d', (sensorPlatform, expectedZ) => {
  const sample = readFirstSample('accelerometer', { sensorPlatform, altitudeDeg: '-90' });
  expect(sample.z).toBeCloseTo(expectedZ);
});

it('reports a right turn of an upright phone as a negative rate about y', () => {
  const sample = readFirstSample('gyroscope', { altitudeDeg: '0', yawRateDegPerS: '90' });
  expect(sample.y).toBeCloseTo(-Math.PI / 2);
});

it('replays a recording, in which a noisy phone turns to altitude 40° in the south', async () => {
  const csvText = readFileSync(path.join(__dirname, 'fixtures/turn.samples.csv'), 'utf8');
  jest.spyOn(global, 'fetch').mockResolvedValue({ ok: true, text: async () => csvText });
  const sensors = createSensors({ recordingUrl: '/turn.samples.csv' });
  const tracker = new OrientationTracker(sensors.platform);
  tracker.setMagneticModel(MADRID_FIELD);
  for (const kind of SENSOR_KINDS) sensors.subscribe(kind, (sample) => tracker.addSample(sample));

  await jest.advanceTimersByTimeAsync(3000);

  const view = new Quaternion();
  tracker.advanceView(0, view);
  expect(Math.abs(getViewCoordinates(view).altitudeDeg - 40)).toBeLessThan(1);
  expect(Math.abs(getViewCoordinates(view).azimuthDeg - 180)).toBeLessThan(2);
});

it.each([
  ['<!DOCTYPE html>', 'Expected the header'],
  ['timestamp_s,sensor,x,y,z\n0.1,baro,0,0,0', 'Unknown sensor "baro"'],
])('rejects the recording %j', (csvText, expectedMessage) => {
  expect(() => parseRecording(csvText)).toThrow(expectedMessage);
});
