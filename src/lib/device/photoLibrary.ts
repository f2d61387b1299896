import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Linking } from 'react-native';

import { writeExportFile } from './fileSharing';

export interface PhotoLibrary {
  /** Asks for add-only access. Resolves with `false`, and saves nothing, if it is refused. */
  savePng(fileName: string, base64: string): Promise<boolean>;
  /** Opens the system page on which a refusal can be reversed. */
  openPermissionSettings(): Promise<void>;
}

export const photoLibrary: PhotoLibrary = {
  async savePng(fileName, base64) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (granted) {
      await Asset.create(writeExportFile(fileName, base64, 'base64'));
    }
    return granted;
  },
  openPermissionSettings: () => Linking.openSettings(),
};
