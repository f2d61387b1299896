import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../../../config/layout';
import { createStylesHook } from '../../../../context/ThemeContext';
import type { CropArea, Size } from '../../../../domain/images/cropArea';
import { getFitScale } from '../../../../domain/images/imageSize';
import type { Photo } from '../../../../lib/images/photos';
import { CropFrame } from './CropFrame';

const STAGE_PADDING = SPACING.lg;

interface CropEditorProps {
  photo: Photo;
  cropArea: SharedValue<CropArea>;
  aspectRatio: number | null;
}

/** Draws the photo dimmed, and above it a second copy that the frame clips. */
export function CropEditor({ photo, cropArea, aspectRatio }: CropEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const scale = getFitScale(photo, bounds);
  const displaySize = { width: photo.width * scale, height: photo.height * scale };
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    left: -cropArea.get().x * scale,
    top: -cropArea.get().y * scale,
  }));

  function storeBounds({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setBounds({
      width: layout.width - 2 * STAGE_PADDING,
      height: layout.height - 2 * STAGE_PADDING,
    });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('inspector.image.cropArea')}
      onLayout={storeBounds}
      style={styles.stage}
    >
      {scale > 0 && (
        <View style={displaySize}>
          <Image
            accessibilityLabel=""
            source={photo.uri}
            style={[StyleSheet.absoluteFill, styles.dimmed]}
          />
          <CropFrame
            cropArea={cropArea}
            imageSize={{ width: photo.width, height: photo.height }}
            aspectRatio={aspectRatio}
            scale={scale}
          >
            <Animated.View style={[styles.clippedPhoto, clippedPhotoStyle]}>
              <Image accessibilityLabel="" source={photo.uri} style={displaySize} />
            </Animated.View>
          </CropFrame>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.backdrop,
  },
  dimmed: { opacity: 0.4, backgroundColor: colors.paper },
  clippedPhoto: { position: 'absolute', backgroundColor: colors.paper, pointerEvents: 'none' },
}));
