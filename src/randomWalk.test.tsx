import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { MathUtils } from 'three';

import * as placeActions from '@/actions/places';
import * as typography from '@/components/Typography';

import { injectRandomFault, performRandomAction } from '../dev/testing/randomActions';
import { advanceTime, renderApp } from '../dev/testing/renderApp';
import { dragSky } from '../dev/testing/skyGestures';

const SEED = Number(process.env.RANDOM_WALK_SEED ?? 1);
const ACTION_COUNT = 2000;
const ACTIONS_PER_FAULT = 25;

const measureHeapMb = () => {
  // Mock functions keep every argument that they have received.
  jest.clearAllMocks();
  setFlagsFromString('--expose-gc');
  runInNewContext('gc')();
  return process.memoryUsage().heapUsed / 1e6;
};

const rejectNanUniforms = (gl) => {
  for (const methodName of Object.keys(gl).filter((name) => name.startsWith('uniform'))) {
    gl[methodName] = (_location, ...values) => {
      if (String(values).includes('NaN')) throw new Error(`${methodName} received ${values}`);
    };
  }
};

const recordNanTexts = (nanTexts) => {
  const { Typography } = typography;
  jest.spyOn(typography, 'Typography').mockImplementation((props) => {
    if (/NaN|undefined|Infinity/.test(props.children)) nanTexts.push(props.children);
    return Typography(props);
  });
};

const readStoredPlaceIds = (storage) =>
  JSON.parse(storage.entries.get('places') ?? '[]').map(({ id }) => id);

const performStep = async () => {
  performRandomAction();
  await advanceTime(35);
};

const outcome = { errors: [], nanTexts: [], lostPlaceIds: [], savedPlaceCount: 0 };

beforeAll(async () => {
  const services = await renderApp({ yawRateDegPerS: 2 });
  const { gl, storage } = services;
  rejectNanUniforms(gl);
  recordNanTexts(outcome.nanTexts);
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No browser'));
  // React logs each error that reaches the error screen.
  jest
    .spyOn(console, 'error')
    .mockImplementation((...parts) => outcome.errors.push(parts.join(' ')));
  const deletedIds = new Set();
  const { deletePlace } = placeActions;
  jest.spyOn(placeActions, 'deletePlace').mockImplementation((_storage, place) => {
    deletedIds.add(place.id);
    return deletePlace(storage, place);
  });

  // React captures a stack for each element, which Jest's limit of 100 frames makes slow.
  Error.stackTraceLimit = 5;
  MathUtils.seededRandom(SEED);
  const savedIds = new Set();
  const heapSizesMb = [];
  for (let actionNumber = 1; actionNumber <= ACTION_COUNT; actionNumber += 1) {
    await performStep();
    if (actionNumber % ACTIONS_PER_FAULT === 0) await injectRandomFault(services);
    readStoredPlaceIds(storage).forEach((id) => savedIds.add(id));
    if (actionNumber % (ACTION_COUNT / 4) === 0) heapSizesMb.push(measureHeapMb());
  }

  const storedIds = readStoredPlaceIds(storage);
  outcome.savedPlaceCount = savedIds.size;
  outcome.lostPlaceIds = [...savedIds].filter(
    (id) => !deletedIds.has(id) && !storedIds.includes(id),
  );
  outcome.heapGrowthMb = heapSizesMb.at(-1) - heapSizesMb[1];

  while (screen.getPathname() !== '/') await performStep();
  await advanceTime(500);
  gl.takeCounts();
  dragSky({ x: 100, y: 300 }, { x: 300, y: 400 });
  await advanceTime(50);
  outcome.finalFrameCount = gl.takeCounts().presentedFrameCount;
}, 900_000);

it('raises no exception', () => {
  expect(outcome.errors).toEqual([]);
});

it('shows no NaN', () => {
  expect(outcome.nanTexts).toEqual([]);
});

it('loses none of the places that it saves', () => {
  expect(outcome.savedPlaceCount).toBeGreaterThan(0);
  expect(outcome.lostPlaceIds).toEqual([]);
});

it('ends with a view that answers a drag', () => {
  expect(outcome.finalFrameCount).toBeGreaterThan(0);
});

it('grows the heap by less than 20 MB in the second 1,000 actions', () => {
  expect(outcome.heapGrowthMb).toBeLessThan(20);
});
