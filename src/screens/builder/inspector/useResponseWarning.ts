import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../../context/FormContext';
import { useFormCount } from '../../../hooks/alerts/useFormCount';
import { useFormState } from '../../../hooks/forms/useFormState';

/** "This form has 3 responses.", or `null` if the open form has none to lose. */
export function useResponseWarning(): string | null {
  const { t } = useTranslation();
  const responseCount = useFormCount(useFormLocalId())?.total;
  // A legacy form has no `publishSettings` and is always published.
  const isPublished = useFormState(
    ({ form }) => !form.publishSettings || form.publishSettings.publishState?.isPublished,
  );
  if (responseCount === undefined) {
    return isPublished ? t('builder.deleteWarning.unknownResponseCount') : null;
  }
  return responseCount > 0
    ? t('builder.deleteWarning.responseCount', { count: responseCount })
    : null;
}
