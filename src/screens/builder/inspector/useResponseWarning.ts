import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../../context/FormContext';
import { getPublishStatus } from '../../../domain/sharing/publishStatus';
import { useFormCount } from '../../../hooks/alerts/useFormCount';
import { useFormState } from '../../../hooks/forms/useFormState';

/** "This form has 3 responses.", or `null` if the open form has none to lose. */
export function useResponseWarning(): string | null {
  const { t } = useTranslation();
  const responseCount = useFormCount(useFormLocalId())?.total;
  const isPublished = useFormState(({ form }) => getPublishStatus(form) !== 'unpublished');
  if (responseCount === undefined) {
    return isPublished ? t('builder.deleteWarning.unknownResponseCount') : null;
  }
  return responseCount > 0
    ? t('builder.deleteWarning.responseCount', { count: responseCount })
    : null;
}
