import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountServices } from '../../../../context/AccountContext';
import { useFormLocalId } from '../../../../context/FormContext';
import { useOverlays } from '../../../../context/OverlayContext';
import { StorageError } from '../../../../db/database';
import { type Photo, pickPhoto } from '../../../../lib/images/photos';
import { CropSheet } from './CropSheet';

interface ImagePicker {
  /**
   * Picks, crops, downscales and saves a photo. Resolves, after the crop sheet has closed, with its
   * `sourceUri`, or with `null` if the user cancelled or was shown an error.
   */
  pickImage(): Promise<string | null>;
  /** The caller renders it. */
  cropSheet: ReactElement | null;
}

interface CropRequest {
  photo: Photo;
  onClosed: (base64: string | null) => void;
}

export function useImagePicker(): ImagePicker {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const { showSnackbar, showError, runSystemModal } = useOverlays();
  const localId = useFormLocalId();
  const [cropRequest, setCropRequest] = useState<CropRequest | null>(null);

  function showPhotoError(error: unknown): void {
    if (error instanceof StorageError) {
      showError(error);
    } else {
      showSnackbar({ message: t('inspector.image.unreadable') });
    }
  }

  async function requestCrop(photo: Photo): Promise<string | null> {
    const base64 = await new Promise<string | null>((resolve) =>
      setCropRequest({ photo, onClosed: resolve }),
    );
    setCropRequest(null);
    return base64;
  }

  async function pickImage(): Promise<string | null> {
    try {
      const photo = await runSystemModal(pickPhoto);
      const base64 = photo && (await requestCrop(photo));
      return base64 === null ? null : await forms.saveImage(localId, base64);
    } catch (error) {
      showPhotoError(error);
      return null;
    }
  }

  return {
    pickImage,
    cropSheet: cropRequest && <CropSheet {...cropRequest} onError={showPhotoError} />,
  };
}
