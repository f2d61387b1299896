import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { BottomSheet } from '../../../../components/BottomSheet';
import { Button } from '../../../../components/Button';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { createCropArea } from '../../../../domain/images/cropArea';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useSheet } from '../../../../hooks/useSheet';
import { encodePhoto, type Photo, rotatePhoto } from '../../../../lib/images/photos';
import { CropEditor } from './CropEditor';

const SHAPES = ['free', 'square', 'standard', 'wide'] as const;
const ASPECT_RATIO_BY_SHAPE = { free: null, square: 1, standard: 4 / 3, wide: 16 / 9 };

type Shape = (typeof SHAPES)[number];

interface CropSheetProps {
  photo: Photo;
  /** Receives the cropped and downscaled image, or `null` if the user cancelled. */
  onClosed: (base64: string | null) => void;
  onError: (error: unknown) => void;
}

/** Opens when it mounts. */
export function CropSheet({ photo: pickedPhoto, onClosed, onError }: CropSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  const { open: openSheet } = sheet;
  const [photo, setPhoto] = useState(pickedPhoto);
  const [shape, setShape] = useState<Shape>('free');
  const cropArea = useSharedValue(createCropArea(pickedPhoto, null));
  useEffect(() => openSheet(), [openSheet]);

  function resetCrop(newPhoto: Photo, newShape: Shape): void {
    setPhoto(newPhoto);
    setShape(newShape);
    cropArea.set(createCropArea(newPhoto, ASPECT_RATIO_BY_SHAPE[newShape]));
  }

  function closeSheet(base64: string | null): void {
    sheet.close(() => onClosed(base64));
  }

  const [rotateClockwise, isRotating] = useAsyncAction(
    async () => resetCrop(await rotatePhoto(photo), shape),
    onError,
  );
  const [confirmCrop, isEncoding] = useAsyncAction(
    async () => closeSheet(await encodePhoto(photo, cropArea.get())),
    onError,
  );

  return (
    <BottomSheet
      control={{ ...sheet, close: () => closeSheet(null) }}
      layout="fill"
      closeButton="close"
      title={t('inspector.image.cropTitle')}
      subtitle={t('inspector.image.cropHint')}
      footer={
        <>
          <SegmentedControl
            segmentRole="radio"
            label={t('inspector.image.shape')}
            segments={SHAPES.map((value) => ({
              value,
              label: t(`inspector.image.shapes.${value}`),
            }))}
            selectedValue={shape}
            onSelect={(newShape) => resetCrop(photo, newShape)}
          />
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              icon="refresh"
              label={t('inspector.image.rotate')}
              isBusy={isRotating}
              isDisabled={isEncoding}
              onPress={rotateClockwise}
            />
            <Button
              label={t('inspector.image.confirm')}
              isBusy={isEncoding}
              isDisabled={isRotating}
              onPress={confirmCrop}
              style={styles.confirmButton}
            />
          </View>
        </>
      }
    >
      <CropEditor photo={photo} cropArea={cropArea} aspectRatio={ASPECT_RATIO_BY_SHAPE[shape]} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 10 },
  confirmButton: { flex: 1 },
});
