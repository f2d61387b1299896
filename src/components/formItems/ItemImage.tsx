import { Image, type ImageLoadEventData } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook } from '../../context/ThemeContext';
import type { FormImage } from '../../domain/forms/types';
import { useImageSource } from '../../hooks/forms/useImageSource';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useImageRecovery } from './useImageRecovery';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const MAX_HEIGHT = 240;

interface ItemImageProps {
  image: FormImage;
  /** The width and the maximum height of an option's image. */
  thumbnailSize?: number;
}

/** An image of the open form: a photo that awaits upload, or Google's copy. */
export function ItemImage({ image, thumbnailSize }: ItemImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { uri, placeholderUri } = useImageSource(image);
  const { hasFailed, reportFailure, reportSuccess } = useImageRecovery(uri);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const frameStyle = [styles.frame, { width: thumbnailSize }];
  const maxHeight = thumbnailSize ?? MAX_HEIGHT;

  function handleLoad({ source }: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
    reportSuccess();
  }

  if (hasFailed) {
    return (
      <View style={[frameStyle, styles.failure]}>
        <Icon name="image-outline" size={24} />
        {thumbnailSize === undefined && (
          <Text variant="caption" color="textSecondary" style={styles.failureMessage}>
            {t('builder.imageUnavailable')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <View style={frameStyle}>
      <Image
        source={uri}
        placeholder={placeholderUri}
        contentFit="contain"
        placeholderContentFit="contain"
        accessible
        accessibilityLabel={image.altText || t('common.itemType.image')}
        onLoad={handleLoad}
        onError={reportFailure}
        style={[styles.image, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  image: { width: '100%' },
  failure: { gap: SPACING.xs, padding: SPACING.lg },
  failureMessage: { textAlign: 'center' },
}));
