import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The top bar of a pushed screen. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        iconSize={26}
        color="text"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="cardTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.xs },
  title: { flex: 1, marginRight: SPACING.sm, fontSize: 17 },
});
