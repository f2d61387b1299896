import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { FormIcon } from '../../components/FormIcon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../context/OverlayContext';
import { useColors } from '../../context/ThemeContext';
import { useDuplicateForm } from '../../hooks/sharing/useDuplicateForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCanReachServer } from '../../hooks/useConnection';
import type { SheetControl } from '../../hooks/useSheet';
import type { FormTabParams } from '../../navigation/routes';
import type { FormSummary } from '../../services/forms/types';

interface FormActionsSheetProps {
  control: SheetControl;
  summary: FormSummary;
  onRemove: (localId: string) => void;
}

export function FormActionsSheet({
  control,
  summary,
  onRemove,
}: FormActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { showSnackbar } = useOverlays();
  // A form that is not at Google yet is copied on the device.
  const canDuplicate = useCanReachServer() || summary.formId === null;
  const duplicateForm = useDuplicateForm();

  function openTab(screen: keyof FormTabParams): void {
    control.close(() => navigation.navigate('Form', { localId: summary.localId, screen }));
  }

  const [runDuplicate, isDuplicating] = useAsyncAction(async () => {
    if ((await duplicateForm(summary)) !== null) {
      control.close();
      showSnackbar({ message: t('formList.duplicated') });
    }
  });

  return (
    <BottomSheet
      control={control}
      title={summary.title || t('common.untitledForm')}
      leading={<FormIcon isQuiz={summary.isQuiz} size="medium" />}
      closeButton="close"
    >
      <View>
        <ListRow
          title={t('common.tabs.Responses')}
          leading={<IconTile icon="stats-chart-outline" tone="neutral" size="medium" />}
          onPress={() => openTab('Responses')}
        />
        <ListRow
          title={t('common.tabs.Share')}
          leading={<IconTile icon="qr-code-outline" tone="neutral" size="medium" />}
          onPress={() => openTab('Share')}
        />
        <ListRow
          title={t('formList.duplicate')}
          subtitle={canDuplicate ? undefined : t('common.needsConnection')}
          leading={<IconTile icon="copy-outline" tone="neutral" size="medium" />}
          trailing={isDuplicating && <ActivityIndicator aria-hidden color={colors.primary} />}
          aria-busy={isDuplicating}
          disabled={!canDuplicate || isDuplicating}
          onPress={runDuplicate}
        />
        <ListRow
          title={t('formList.remove.menuTitle')}
          titleColor="danger"
          subtitle={summary.formId === null ? undefined : t('formList.remove.menuSubtitle')}
          leading={<IconTile icon="remove-circle-outline" tone="danger" size="medium" />}
          onPress={() => control.close(() => onRemove(summary.localId))}
        />
      </View>
    </BottomSheet>
  );
}
