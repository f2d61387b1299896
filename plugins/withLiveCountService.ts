import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const SERVICE_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
  'android.permission.POST_PROMOTED_NOTIFICATIONS',
];

/** Android 14 requires a service type, which react-native-background-actions leaves to the app. */
export default function withLiveCountService(config: ExpoConfig): ExpoConfig {
  const permittedConfig = AndroidConfig.Permissions.withPermissions(config, SERVICE_PERMISSIONS);
  return withAndroidManifest(permittedConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== SERVICE_NAME,
    );
    application.service = [
      ...otherServices,
      { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
    ];
    return manifestConfig;
  });
}
