import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { SIZE } from '../../../../config/layout';

interface RemoveButtonProps {
  /** The text of the entry that it removes. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function RemoveButton({ label, ...buttonProps }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="close"
      label={t('inspector.list.remove', { label })}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { height: SIZE.field },
});
