import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { dark } from './src/theme/palettes.json';

const IDENTIFIER = 'org.musicalequalizer.app';

/** Expo's template and modules ask for these. The app needs none of them. */
const UNUSED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const config: ExpoConfig = {
  name: 'Musical Equalizer',
  slug: 'musical-equalizer',
  description: 'A touch equalizer that knows the song’s key',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  backgroundColor: dark.screen,
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: dark.screen,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission:
          'Live input plays the microphone through the equalizer and finds its key. Nothing is recorded or sent.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: dark.screen },
    ],
    // An app built with Xcode 27 ends at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/with-debug-internet.js',
  ],
  // The web export sets it to ".", so that it runs from any folder of any server.
  experiments: { baseUrl: process.env.WEB_BASE_URL },
};

export default config;
