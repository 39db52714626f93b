const BLACK = '#000000';
const APPLICATION_ID = 'app.nightvane';

// A development build loads its JavaScript from the bundler, so it needs the network.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const unusedPermissions = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

module.exports = {
  name: 'Nightvane',
  slug: 'nightvane',
  version: require('./package.json').version,
  scheme: 'nightvane',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: '#0a0a0a',
    },
    // Without this permission, Android 12 and later deliver sensor samples at 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: isDevelopmentBuild
      ? unusedPermissions
      : [...unusedPermissions, 'android.permission.INTERNET'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The system bars cannot be red, so they appear only once the settings are read.
    ['expo-status-bar', { hidden: true, style: 'light' }],
    ['expo-navigation-bar', { hidden: true, style: 'light' }],
    'expo-localization',
    ['expo-splash-screen', { backgroundColor: BLACK, image: './assets/icons/splash.png' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nightvane uses your location to show the sky above you. It never leaves this phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-sensors',
      { motionPermission: 'Nightvane uses motion to turn the sky as you turn your phone.' },
    ],
  ],
};
