// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import { COLORS } from './src/config/colors';
import { getEnvironment } from './src/config/environment';

const APP_ID = 'app.formfold';
const BRAND_COLOR = COLORS.light.brand;
const PICK_PHOTO_PURPOSE = 'Formfold adds the photo that you choose to your form.';
const SAVE_PHOTO_PURPOSE = 'Formfold saves your form’s QR code to your photos.';

// Libraries and the project template declare these, and the app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The link through which a build for an HTTPS server returns from sign-in. */
function getSignInAppLink(apiUrl: string | undefined): URL | undefined {
  const redirectUri = apiUrl ? getEnvironment(apiUrl).signInRedirectUri : '';
  return redirectUri.startsWith('https://') ? new URL(redirectUri) : undefined;
}

const appLink = getSignInAppLink(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Formfold',
  slug: 'formfold',
  version: packageJson.version,
  scheme: 'formfold',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // The first version in which ASWebAuthenticationSession accepts an HTTPS callback.
    deploymentTarget: '17.4',
    supportsTablet: true,
    associatedDomains: appLink && [`applinks:${appLink.host}`, `webcredentials:${appLink.host}`],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The database holds forms and responses.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: appLink && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host: appLink.hostname, path: appLink.pathname },
      },
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    './plugins/withLiveCountService',
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: false }],
    [
      'expo-image-picker',
      {
        photosPermission: PICK_PHOTO_PURPOSE,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PICK_PHOTO_PURPOSE,
        savePhotosPermission: SAVE_PHOTO_PURPOSE,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 220, backgroundColor: BRAND_COLOR },
    ],
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.widgets`, groupIdentifier: `group.${APP_ID}` }],
  ],
};

export default config;
