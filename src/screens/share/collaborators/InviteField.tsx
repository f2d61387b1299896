import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { SPACING } from '../../../config/layout';
import { MAX_INVITATION_COUNT, parseEmailList } from '../../../domain/sharing/parseEmailList';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

interface InviteFieldProps {
  disabledReason: string | undefined;
  isSending: boolean;
  /** Resolves with `true` once every address has a row in the list, as invited or failed. */
  onInvite: (emails: string[]) => Promise<boolean>;
}

export function InviteField({
  disabledReason,
  isSending,
  onInvite,
}: InviteFieldProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const isDisabled = disabledReason !== undefined;

  async function inviteAddresses(): Promise<void> {
    const result = parseEmailList(text);
    if (result.status !== 'valid') {
      setErrorMessage(
        t(`share.collaborators.inputError.${result.status}`, {
          ...result,
          maxCount: MAX_INVITATION_COUNT,
        }),
      );
      return;
    }
    Keyboard.dismiss();
    if (await onInvite(result.emails)) {
      // Keeps what was typed while the invitations were being sent.
      setText((currentText) => currentText.replace(text, ''));
    }
  }
  const [submitText] = useAsyncAction(inviteAddresses, (error) =>
    setErrorMessage(getErrorMessage(error)),
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          label={t('share.collaborators.emailLabel')}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setErrorMessage(undefined);
          }}
          onSubmitEditing={isDisabled || isSending ? undefined : () => submitText()}
          isInvalid={errorMessage !== undefined}
          readOnly={isDisabled}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          containerStyle={styles.field}
        />
        <Button
          variant="secondary"
          size="medium"
          label={t('share.collaborators.invite')}
          isBusy={isSending}
          isDisabled={isDisabled}
          onPress={submitText}
        />
      </View>
      {errorMessage === undefined ? (
        <Text variant="caption" color="textSecondary">
          {disabledReason ?? t('share.collaborators.hint')}
        </Text>
      ) : (
        <FieldError message={errorMessage} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
});
