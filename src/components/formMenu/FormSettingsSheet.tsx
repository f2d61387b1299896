import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOverlays } from '../../context/OverlayContext';
import { validateFormTitle } from '../../domain/forms/formTitle';
import { MAX_FORM_TITLE_LENGTH } from '../../domain/forms/limits';
import { updateInfo, updateSettings } from '../../domain/ops/edits';
import { getEditableInfo, getEditableSettings } from '../../domain/ops/formContent';
import { hasGrading } from '../../domain/ops/mapQuestions';
import type { EditableInfo, EditableSettings } from '../../domain/ops/types';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useForm } from '../../hooks/forms/useForm';
import { useRefreshHold } from '../../hooks/forms/useRefreshHold';
import type { SheetControl } from '../../hooks/useSheet';
import { AutosaveField } from '../AutosaveField';
import { BottomSheet } from '../BottomSheet';
import { Divider } from '../Divider';
import { SectionLabel } from '../SectionLabel';
import { ToggleRow } from '../ToggleRow';

export function FormSettingsSheet({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet control={control} title={t('builder.settings.title')}>
      <InfoFields />
      <SettingToggles />
    </BottomSheet>
  );
}

function InfoFields(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useOverlays();
  const editForm = useEditForm();
  const info = getEditableInfo(useForm());
  // A draft hides a refreshed value, which the next keystroke would overwrite with no conflict.
  useRefreshHold();

  function saveInfo(changes: Partial<EditableInfo>): void {
    editForm(updateInfo(changes)).catch(showError);
  }

  function getTitleErrorMessage(title: string): string | undefined {
    const error = validateFormTitle(title);
    return error === null
      ? undefined
      : t(`common.formTitleError.${error}`, { maxLength: MAX_FORM_TITLE_LENGTH });
  }

  return (
    <>
      <SectionLabel>{t('builder.settings.infoHeading')}</SectionLabel>
      <AutosaveField
        kind="line"
        label={t('builder.settings.formTitle')}
        value={info.title}
        getErrorMessage={getTitleErrorMessage}
        onSave={(title) => saveInfo({ title })}
      />
      <AutosaveField
        kind="paragraph"
        label={t('builder.settings.formDescription')}
        value={info.description}
        onSave={(description) => saveInfo({ description })}
      />
    </>
  );
}

function SettingToggles(): ReactElement {
  const { t } = useTranslation();
  const { showError, requestConfirmation } = useOverlays();
  const editForm = useEditForm();
  const form = useForm();
  const { isQuiz, emailCollectionType } = getEditableSettings(form);
  const isCollectingEmails = emailCollectionType !== 'DO_NOT_COLLECT';

  function setEmailCollection(type: EditableSettings['emailCollectionType']): void {
    editForm(updateSettings({ emailCollectionType: type })).catch(showError);
  }

  async function confirmGradingLoss(): Promise<boolean> {
    const gradedItemCount = form.items.filter(hasGrading).length;
    return (
      gradedItemCount === 0 ||
      requestConfirmation({
        title: t('builder.settings.quizOffTitle'),
        message: t('builder.settings.quizOffMessage', { count: gradedItemCount }),
        confirmLabel: t('builder.settings.quizOffConfirm'),
        isDestructive: true,
      })
    );
  }

  async function setQuiz(isEnabled: boolean): Promise<void> {
    if (isEnabled || (await confirmGradingLoss())) {
      await editForm(updateSettings({ isQuiz: isEnabled }));
    }
  }

  return (
    <View>
      <ToggleRow
        title={t('builder.settings.quiz')}
        subtitle={t('builder.settings.quizHint')}
        value={isQuiz}
        onValueChange={(isEnabled) => setQuiz(isEnabled).catch(showError)}
      />
      <Divider />
      <ToggleRow
        title={t('builder.settings.collectEmails')}
        value={isCollectingEmails}
        onValueChange={(isEnabled) =>
          setEmailCollection(isEnabled ? 'RESPONDER_INPUT' : 'DO_NOT_COLLECT')
        }
      />
      {isCollectingEmails && (
        <>
          <Divider />
          <ToggleRow
            title={t('builder.settings.verifyEmails')}
            subtitle={t('builder.settings.verifyEmailsHint')}
            value={emailCollectionType === 'VERIFIED'}
            onValueChange={(isEnabled) =>
              setEmailCollection(isEnabled ? 'VERIFIED' : 'RESPONDER_INPUT')
            }
          />
        </>
      )}
    </View>
  );
}
