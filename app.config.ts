import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.viewpair';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 2;
const BRAND_COLOR = '#5145CD';
const LIGHT_SURFACE_COLOR = '#FCF8FF';
const DARK_SURFACE_COLOR = '#131318';

/** What both platforms share. The plugins in plugins/ hold the settings of each. */
const config: ExpoConfig = {
  name: 'Viewpair',
  slug: 'viewpair',
  scheme: 'viewpair',
  version,
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  // Each screen locks or frees the orientation itself.
  orientation: 'default',
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD_NUMBER), supportsTablet: true },
  plugins: [
    'expo-router',
    'expo-localization',
    'expo-camera',
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: LIGHT_SURFACE_COLOR,
        dark: { backgroundColor: DARK_SURFACE_COLOR },
      },
    ],
    './plugins/withAndroid',
    './plugins/withAndroidPrivacy',
    './plugins/withFonts',
    './plugins/withIos',
    './plugins/withIosLocalization',
    './plugins/withScriptDocuments',
  ],
};

export default config;
