import type { PhotoLibrary } from '../../src/lib/device/photoLibrary';
import { previewFileSharing } from './fileSharing';

/** Set this `localStorage` entry to `denied` to refuse the permission. */
export const PHOTO_PERMISSION_KEY = 'preview.photoPermission';

/** A saved photo is downloaded. Opening the settings grants the permission. */
export const previewPhotoLibrary: PhotoLibrary = {
  async savePng(fileName, base64) {
    const isGranted = localStorage.getItem(PHOTO_PERMISSION_KEY) !== 'denied';
    if (isGranted) {
      await previewFileSharing.sharePng(fileName, base64);
    }
    return isGranted;
  },
  openPermissionSettings: async () => localStorage.removeItem(PHOTO_PERMISSION_KEY),
};
