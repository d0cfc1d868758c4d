import type { ExpoConfig } from 'expo/config';

// The development variant needs INTERNET to reach Metro and Detox. It installs beside the release.
const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = isDevelopment ? 'app.scorekeeper.mobile.dev' : 'app.scorekeeper.mobile';

const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  ...(isDevelopment ? [] : ['INTERNET']),
];

const config: ExpoConfig = {
  name: isDevelopment ? 'Scorekeeper Dev' : 'Scorekeeper',
  slug: 'scorekeeper',
  scheme: isDevelopment ? 'scorekeeper-dev' : 'scorekeeper',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: identifier,
    versionCode: 1,
    allowBackup: false,
    permissions: ['android.permission.VIBRATE'],
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#14161C',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 260,
        backgroundColor: '#F4F2EC',
        dark: { backgroundColor: '#0D0F14' },
      },
    ],
    './plugins/exclude-database-from-backup',
  ],
};

export default config;
