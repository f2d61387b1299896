import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError } from '../../components/FieldError';
import { ScrollContent } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';

interface DriveAccessPromptProps {
  onGranted: () => void;
  /** The user chose to list only the forms that need no more access. */
  onSkip: () => void;
}

/** Explains the broader access, then asks for it. */
export function DriveAccessPrompt({ onGranted, onSkip }: DriveAccessPromptProps): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const [step, setStep] = useState<'intro' | 'declined'>('intro');
  const [errorMessage, setErrorMessage] = useState<string>();

  const [requestAccess, isRequesting] = useAsyncAction(
    async () => {
      setErrorMessage(undefined);
      if (await session.requestAccess({ access: 'browse' })) {
        onGranted();
      } else {
        setStep('declined');
      }
    },
    (error) => {
      setStep('declined');
      setErrorMessage(getErrorMessage(error));
    },
  );

  return (
    <ScrollContent>
      <EmptyState
        icon={step === 'intro' ? 'folder-open' : 'key'}
        title={t(`drive.${step}.title`)}
        message={t(`drive.${step}.message`)}
      >
        {errorMessage !== undefined && <FieldError message={errorMessage} />}
        <Button
          icon={step === 'intro' ? 'logo-google' : 'refresh'}
          label={t(step === 'intro' ? 'drive.intro.action' : 'common.tryAgain')}
          isBusy={isRequesting}
          onPress={requestAccess}
        />
        <Button variant="text" size="medium" label={t('drive.appFiles.action')} onPress={onSkip} />
      </EmptyState>
    </ScrollContent>
  );
}
