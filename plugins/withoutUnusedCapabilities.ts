import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';

/**
 * Removes what libraries add on iOS whatever their options: remote push (expo-notifications and
 * expo-widgets) and background fetch (expo-task-manager). List it first: mods run in reverse order.
 */
export default function withoutUnusedCapabilities(config: ExpoConfig): ExpoConfig {
  return withoutBackgroundFetch(withoutRemotePush(config));
}

function withoutRemotePush(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

function withoutBackgroundFetch(config: ExpoConfig): ExpoConfig {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}
