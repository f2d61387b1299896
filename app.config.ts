import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

const APP_ID = 'app.formfold';
const BRAND_COLOR = '#2B4ED8';

const config: ExpoConfig = {
  name: 'Formfold',
  slug: 'formfold',
  version: packageJson.version,
  scheme: 'formfold',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
