import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePublishStatus } from '../../hooks/sharing/usePublishStatus';
import { useResponderAccess } from '../../hooks/sharing/useResponderAccess';
import { useSharing } from '../../hooks/sharing/useSharing';
import { Banner } from '../Banner';
import { Button } from '../Button';

/** Renders nothing unless the published link leads, or may lead, to a sign-in page. */
export function ResponderAccessWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = usePublishStatus();
  const { data: sharing, isError } = useSharing();
  const { setOpenToAnyone, isChanging, disabledReason } = useResponderAccess();

  if (status === 'unpublished' || status === 'legacy' || sharing?.responderAccess === 'anyone') {
    return null;
  }
  if (!sharing) {
    return isError ? (
      <Banner icon="help-circle-outline" message={t('share.access.warning.unknown')} />
    ) : null;
  }
  return (
    <Banner
      icon="lock-closed-outline"
      message={t(`share.access.warning.${sharing.responderAccess}`, {
        domain: sharing.responderDomain,
      })}
      action={
        disabledReason === undefined && (
          <Button
            variant="text"
            size="medium"
            label={t('share.access.change')}
            accessibilityLabel={t('share.access.changeLabel')}
            isBusy={isChanging}
            onPress={() => setOpenToAnyone(true)}
          />
        )
      }
    />
  );
}
