import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConnection } from '../../hooks/useConnection';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasErrorCode } from '../../lib/api/ApiError';

export function SignInPrompt(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { isOnline } = useConnection();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn(): Promise<void> {
    setErrorMessage(null);
    if (!(await session.signIn())) {
      setErrorMessage(t('signIn.cancelled'));
    }
  }

  function handleError(error: unknown): void {
    const isScopeMissing = hasErrorCode(error, 'missing_scope');
    setErrorMessage(isScopeMissing ? t('signIn.missingScope') : getErrorMessage(error));
  }

  const [runSignIn, isSigningIn] = useAsyncAction(signIn, handleError);

  return (
    <View style={styles.prompt}>
      <Text
        role="heading"
        variant="screenTitle"
        maxFontSizeMultiplier={1.5}
        style={styles.headline}
      >
        {t('signIn.headline')}
      </Text>
      <Text color="textSecondary" style={styles.introduction}>
        {t('signIn.introduction')}
      </Text>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('signIn.offline')} />}
      {isOnline && errorMessage !== null && <FieldError message={errorMessage} />}
      <Button
        icon="logo-google"
        label={t('signIn.button')}
        isBusy={isSigningIn}
        isDisabled={!isOnline}
        onPress={runSignIn}
      />
      <View style={styles.scopeNote}>
        <Icon name="lock-closed-outline" size={18} />
        <Text variant="caption" color="textSecondary" style={styles.scopeText}>
          {t('signIn.scopeNote')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  headline: { fontSize: 27 },
  introduction: { marginTop: -SPACING.xs, marginBottom: SPACING.md },
  scopeNote: { flexDirection: 'row', gap: 10 },
  scopeText: { flex: 1 },
});
