import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../../context/OverlayContext';
import { changeQuestionType } from '../../../../domain/forms/itemEdits/changeType';
import { listLostContent } from '../../../../domain/forms/itemEdits/typeChangeLosses';
import type { QuestionType } from '../../../../domain/forms/itemTypes';
import type { Item } from '../../../../domain/forms/types';
import { findItem } from '../../../../domain/ops/formContent';
import { useFormState } from '../../../../hooks/forms/useFormState';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { formatDefaultLabel, ITEM_DEFAULTS } from '../itemDefaults';
import { useItemEditor } from '../useItemEditor';
import { useResponseWarning } from '../useResponseWarning';

/**
 * The returned function asks first if content or answers would be lost. `onChanged` receives the
 * `itemId` of the result.
 */
export function useTypeChange(
  item: Item,
  onChanged: (itemId: string) => void,
): (type: QuestionType) => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const editItem = useItemEditor(item);
  const responseWarning = useResponseWarning();
  const isSynced = useFormState(({ baseForm }) => findItem(baseForm, item.itemId) !== undefined);

  function describeLosses(newItem: Item): string {
    const lines = listLostContent(item, newItem, formatDefaultLabel).map((content) =>
      t(`inspector.type.loss.${content}`),
    );
    const losesAnswers = responseWarning !== null && isSynced && newItem.itemId !== item.itemId;
    return compact([
      lines.length > 0 && [t('inspector.type.lossIntroduction'), ...lines].join('\n'),
      losesAnswers && `${responseWarning} ${t('inspector.type.responseLoss')}`,
    ]).join('\n\n');
  }

  const [changeType] = useAsyncAction(async (type: QuestionType) => {
    const newItem = changeQuestionType(item, type, ITEM_DEFAULTS);
    const message = describeLosses(newItem);
    const isConfirmed =
      message === '' ||
      (await requestConfirmation({
        title: t('inspector.type.confirmTitle', { type: t(`common.itemType.${type}`) }),
        message,
        confirmLabel: t('inspector.type.change'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      editItem(() => newItem);
      onChanged(newItem.itemId);
    }
  });
  return changeType;
}
