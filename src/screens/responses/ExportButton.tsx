import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { RADIUS, SPACING } from '../../config/layout';
import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { buildCsv, buildCsvFileName } from '../../domain/responses/buildCsv';
import { useFormCount } from '../../hooks/alerts/useFormCount';
import { useFormState } from '../../hooks/forms/useFormState';
import { useAnsweredForm } from '../../hooks/responses/useAnsweredForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { hasMissingResponses, type ResponsesState } from '../../services/responses/responsesState';

export function ExportButton({ state }: { state: ResponsesState }): ReactElement {
  const { t } = useTranslation();
  const { fileSharing } = useServices().device;
  const { requestConfirmation, runSystemModal } = useOverlays();
  const form = useAnsweredForm();
  const title = useFormState((formState) => formState.form.info.title);
  const total = useFormCount(useFormLocalId())?.total ?? 0;
  const hasLargeText = useHasLargeText();
  const { responses } = state;

  function confirmIncompleteExport(): Promise<boolean> {
    return requestConfirmation({
      title: t('responses.export.incompleteTitle'),
      message: t('responses.export.incompleteMessage', { count: responses.length }),
      confirmLabel: t('responses.export.incompleteAction'),
    });
  }

  const [exportCsv, isExporting] = useAsyncAction(async () => {
    // The spinner is drawn before a large export occupies the JavaScript thread.
    await new Promise(requestAnimationFrame);
    const csv = buildCsv(form, responses);
    await runSystemModal(() => fileSharing.shareCsv(buildCsvFileName(title, Date.now()), csv));
  });

  const [requestExport] = useAsyncAction(async () => {
    if (!hasMissingResponses(state, total) || (await confirmIncompleteExport())) {
      exportCsv();
    }
  });

  return (
    <Button
      variant="secondary"
      size="medium"
      icon="download-outline"
      label={t(hasLargeText ? 'responses.export.shortAction' : 'responses.export.action')}
      accessibilityLabel={t('responses.export.action')}
      isBusy={isExporting}
      isDisabled={responses.length === 0}
      onPress={requestExport}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '55%',
    gap: 6,
    marginRight: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
  },
});
