import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../context/FormContext';
import { useOverlays } from '../../context/OverlayContext';
import { useAsyncAction } from '../useAsyncAction';
import { getQueryKey } from './queryKeys';
import { usePermissionChange } from './usePermissionChange';
import { useSharingCall } from './useSharingCall';

interface ResponderAccessControl {
  /** Asks for confirmation before it lifts a restriction. */
  setOpenToAnyone(isOpenToAnyone: boolean): void;
  isChanging: boolean;
  disabledReason: string | undefined;
}

export function useResponderAccess(): ResponderAccessControl {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const queryClient = useQueryClient();
  const queryKey = getQueryKey('sharing', useFormLocalId());
  const runCall = useSharingCall();
  const { scope, disabledReason, ensureFileAccess } = usePermissionChange();

  const mutation = useMutation({
    scope,
    mutationFn: (isOpenToAnyone: boolean) =>
      runCall((api, formId) => api.setResponderAccess(formId, isOpenToAnyone)),
    async onSuccess(sharing) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, sharing);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });

  const [setOpenToAnyone, isChanging] = useAsyncAction(async (isOpenToAnyone: boolean) => {
    const isConfirmed =
      !isOpenToAnyone ||
      (await requestConfirmation({
        title: t('share.access.allowTitle'),
        message: t('share.access.allowMessage'),
        confirmLabel: t('share.access.allowAnyone'),
      }));
    if (isConfirmed && (await ensureFileAccess())) {
      await mutation.mutateAsync(isOpenToAnyone);
    }
  });

  return { setOpenToAnyone, isChanging, disabledReason };
}
