import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { READABLE_COLUMN, SPACING } from '../../config/layout';
import { useAccountServices } from '../../context/AccountContext';
import { validateFormTitle } from '../../domain/forms/formTitle';
import { MAX_FORM_TITLE_LENGTH } from '../../domain/forms/limits';
import { countCharacters, normalizeLine } from '../../domain/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { RootScreenProps } from '../../navigation/routes';
import { TemplateCard } from './TemplateCard';
import { TemplateContents } from './TemplateContents';
import { createTemplateEdit, TEMPLATE_IDS, type TemplateId } from './templates';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export function TemplatePickerScreen({
  navigation,
}: RootScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const titleInputRef = useRef<TextInput>(null);
  const [templateId, setTemplateId] = useState<TemplateId>('blank');
  const [titleDraft, setTitleDraft] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const title = normalizeLine(titleDraft);
  const titleError = validateFormTitle(title);
  const isErrorVisible = titleError === 'tooLong' || (titleError === 'empty' && hasSubmitted);
  const lengthValues = { characterCount: countCharacters(title), maxLength: MAX_FORM_TITLE_LENGTH };
  useDiscardConfirmation(title !== '');

  const [createForm, isCreating] = useAsyncAction(async () => {
    const localId = await forms.createForm({ title, edit: createTemplateEdit(templateId) });
    navigation.replace('Form', { localId, screen: 'Builder' });
  });

  function handleSubmit(): void {
    setHasSubmitted(true);
    if (titleError) {
      titleInputRef.current?.focus();
    } else {
      createForm();
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('templates.screenTitle')} />
      <ConnectionBanner offlineMessage={t('templates.offline')} />
      <ScrollContent>
        <SectionLabel>{t('templates.startFrom')}</SectionLabel>
        <View role="radiogroup" aria-label={t('templates.startFrom')} style={styles.grid}>
          {TEMPLATE_IDS.map((id) => (
            <TemplateCard
              key={id}
              templateId={id}
              isSelected={id === templateId}
              onSelect={() => setTemplateId(id)}
            />
          ))}
        </View>
        <SectionLabel style={styles.titleLabel}>{t('templates.titleLabel')}</SectionLabel>
        <TextField
          ref={titleInputRef}
          label={t('templates.titleField')}
          placeholder={t(`templates.${templateId}.placeholder`)}
          value={titleDraft}
          onChangeText={setTitleDraft}
          onSubmitEditing={handleSubmit}
          returnKeyType="go"
          errorMessage={
            isErrorVisible ? t(`common.formTitleError.${titleError}`, lengthValues) : undefined
          }
          trailing={
            <Text variant="caption" color="textSecondary" style={styles.characterCount}>
              {t('templates.characterCount', lengthValues)}
            </Text>
          }
        />
        <TemplateContents templateId={templateId} />
      </ScrollContent>
      <View style={styles.footer}>
        <Button label={t('templates.create')} isBusy={isCreating} onPress={handleSubmit} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  titleLabel: { marginTop: SPACING.md },
  characterCount: { paddingRight: 14 },
  footer: { ...READABLE_COLUMN, padding: SPACING.lg, paddingTop: SPACING.sm },
});
