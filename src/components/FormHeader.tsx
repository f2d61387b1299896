import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormState } from '../hooks/forms/useFormState';
import { FormMenu } from './formMenu/FormMenu';
import { ScreenHeader } from './ScreenHeader';
import { SyncButton } from './syncSheets/SyncButton';
import { SyncErrorBanner } from './syncSheets/SyncErrorBanner';

interface FormHeaderProps {
  /** Replaces the sync badge and the menu. */
  children?: ReactNode;
}

/** The top bar of a form's tabs. */
export function FormHeader({ children }: FormHeaderProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormState((state) => state.form.info.title);
  return (
    <>
      <ScreenHeader title={title || t('common.untitledForm')}>
        {children ?? (
          <>
            <SyncButton />
            <FormMenu />
          </>
        )}
      </ScreenHeader>
      <SyncErrorBanner />
    </>
  );
}
