import { execFileSync } from 'node:child_process';

/** Returns the native project files as the config plugins would write them. */
const introspectConfig = (appVariant) => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: appVariant, EXPO_OFFLINE: '1' },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return {
    routerOptions: config.extra.router,
    androidTheme: android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme').item,
    manifest: android.manifest.manifest,
    colors: android.colors.resources.color,
    infoPlist: ios.infoPlist,
  };
};

const listPermissions = ({ manifest }, { isRemoved }) =>
  manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();

const release = introspectConfig('production');

it('requests only location and fast sensors in an Android release', () => {
  expect(listPermissions(release, { isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
  ]);
});

it('removes the INTERNET permission that libraries add to an Android release', () => {
  expect(listPermissions(release, { isRemoved: true })).toContain('INTERNET');
});

it('keeps the INTERNET permission in a development build', () => {
  expect(listPermissions(introspectConfig('development'), { isRemoved: false })).toContain(
    'INTERNET',
  );
});

it('switches Android backup off', () => {
  expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('has a black splash screen', () => {
  expect(release.colors).toContainEqual({ $: { name: 'splashscreen_background' }, _: '#000000' });
});

it('hides the system bars until the settings are read', () => {
  expect(release.infoPlist.UIStatusBarHidden).toBe(true);
  expect(release.androidTheme).toContainEqual({ $: { name: 'expoStatusBarHidden' }, _: 'true' });
  expect(release.androidTheme).toContainEqual({
    $: { name: 'expoNavigationBarHidden' },
    _: 'true',
  });
});

it("has no link to the router's sitemap", () => {
  expect(release.routerOptions.sitemap).toBe(false);
});

it("explains iOS location and motion access in the app's words, and asks for no background location", () => {
  const usageTexts = Object.entries(release.infoPlist).filter(([key]) =>
    /^NS(Location|Motion)/.test(key),
  );
  expect(Object.fromEntries(usageTexts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Nightvane uses/),
    NSMotionUsageDescription: expect.stringMatching(/^Nightvane uses/),
  });
});
