import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../config/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      label={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" size={18} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={18}
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 14 },
  input: { paddingHorizontal: SPACING.sm },
});
