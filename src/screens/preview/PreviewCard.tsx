import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { ItemPrompt } from '../../components/formItems/ItemPrompt';
import { SPACING } from '../../config/layout';
import { useOverlays } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { createStylesHook } from '../../context/ThemeContext';
import { getItemPoints, isItemRequired } from '../../domain/forms/questions';
import type { Item } from '../../domain/forms/types';
import { isAnswerMissing } from '../../domain/preview/answers';
import { getVideoUrl } from '../../domain/preview/getVideoUrl';
import { useAnswersStore } from './AnswersContext';
import { AnswerControl } from './controls/AnswerControl';

interface PreviewCardProps {
  item: Item;
  /** Whether a missing required answer shows as an error. */
  isErrorShown: boolean;
}

export const PreviewCard = memo(function PreviewCard({
  item,
  isErrorShown,
}: PreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { device } = useServices();
  const { showError } = useOverlays();
  const hasError = useStore(
    useAnswersStore(),
    (answers) => isErrorShown && isAnswerMissing(item, answers),
  );
  const points = getItemPoints(item);
  const videoUrl = getVideoUrl(item);

  return (
    <Card testID="preview-card" style={[styles.card, hasError && styles.invalid]}>
      <ItemPrompt
        item={item}
        hasRequiredMark={isItemRequired(item)}
        trailing={points > 0 && <Chip label={t('common.points', { count: points })} />}
      />
      <AnswerControl item={item} />
      {videoUrl !== undefined && (
        <Button
          variant="secondary"
          size="medium"
          icon="logo-youtube"
          label={t('preview.watchVideo')}
          onPress={() => device.openUrl(videoUrl).catch(showError)}
        />
      )}
      {hasError && (
        <FieldError
          message={t(item.questionGroupItem ? 'preview.missingRowAnswer' : 'preview.missingAnswer')}
        />
      )}
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { gap: SPACING.md, borderWidth: 1, borderColor: colors.surface },
  invalid: { borderColor: colors.danger },
}));
