import findTimeZone from '@photostructure/tz-lookup';

import type { AssetSource } from '@/services/assetSource';
import type { Clock } from '@/services/clock';
import type { Services } from '@/services/services';

import { createFakeLocation, type FakeLocation } from './createFakeLocation';
import type { Scenario } from './scenario';
import { createFakeSensors, type FakeSensors } from './sensors/createFakeSensors';

/** The services that depend on where the app runs: a browser, a phone or Jest. */
export type HostServices = Pick<
  Services,
  'assets' | 'GlView' | 'screenReader' | 'storage' | 'wakeLock'
> & {
  clock: Pick<Clock, 'getPreferences'>;
};

export type FakeServices = Services & FakeSensors & { location: FakeLocation };

/** Makes the first read of `failingAsset` fail, so that Retry succeeds. */
const injectAssetFailure = (assets: AssetSource, failingAsset: string | undefined): AssetSource => {
  let hasFailed = false;
  const failOnce = async (name: string): Promise<void> => {
    if (name !== failingAsset || hasFailed) return;
    hasFailed = true;
    throw new Error(`Injected failure of asset ${name}`);
  };
  return {
    readText: (name) => failOnce(name).then(() => assets.readText(name)),
    loadTexture: (name) => failOnce(name).then(() => assets.loadTexture(name)),
  };
};

export const createFakeServices = (scenario: Scenario, host: HostServices): FakeServices => {
  const { latitudeDeg, longitudeDeg, locationStatus } = scenario;
  const position = { latitudeDeg, longitudeDeg, elevationM: 0 };
  const timeZone = scenario.timeZone ?? findTimeZone(latitudeDeg, longitudeDeg);
  const startUtcMs = scenario.startUtc ?? Date.now();
  const clockOffsetMs = startUtcMs - Date.now();

  return {
    ...host,
    ...createFakeSensors({ ...scenario, position, startUtcMs }),
    assets: injectAssetFailure(host.assets, scenario.failingAsset),
    location: createFakeLocation({ position, locationStatus }),
    clock: {
      ...host.clock,
      getNowMs: () => Date.now() + clockOffsetMs,
      getTimeZone: () => timeZone,
    },
  };
};
