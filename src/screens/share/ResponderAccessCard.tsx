import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SkeletonList } from '../../components/Skeleton';
import { ToggleRow } from '../../components/ToggleRow';
import { usePermissionChange } from '../../hooks/sharing/usePermissionChange';
import { useResponderAccess } from '../../hooks/sharing/useResponderAccess';
import { useSharing } from '../../hooks/sharing/useSharing';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { hasErrorCode } from '../../lib/api/ApiError';
import { NoticeCard } from './NoticeCard';

export function ResponderAccessCard(): ReactElement {
  const { t } = useTranslation();
  const { data: sharing } = useSharing();
  const { setOpenToAnyone, isChanging, disabledReason } = useResponderAccess();

  if (!sharing) {
    return <UnknownAccessCard />;
  }
  const isOpenToAnyone = sharing.responderAccess === 'anyone';
  const hint = isOpenToAnyone
    ? t('share.access.anyoneHint')
    : t(`share.access.summary.${sharing.responderAccess}`, { domain: sharing.responderDomain });
  return (
    <Card variant="rows">
      <ToggleRow
        title={t('share.access.anyoneWithLink')}
        subtitle={disabledReason ?? hint}
        leading={
          isOpenToAnyone ? (
            <IconTile icon="earth" tone="success" size="medium" />
          ) : (
            <IconTile icon="lock-closed" tone="warning" size="medium" />
          )
        }
        value={isOpenToAnyone}
        isBusy={isChanging}
        isDisabled={disabledReason !== undefined}
        onValueChange={setOpenToAnyone}
      />
    </Card>
  );
}

/** Has no switch, because either position could be wrong. */
function UnknownAccessCard(): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useSharing();
  const { disabledReason, ensureFileAccess } = usePermissionChange();
  const [requestFileAccess, isRequesting] = useAsyncAction(ensureFileAccess);

  if (disabledReason !== undefined) {
    return (
      <Card variant="rows">
        <ListRow
          title={t('share.access.notChecked')}
          subtitle={disabledReason}
          leading={<IconTile icon="help" tone="neutral" size="medium" />}
        />
      </Card>
    );
  }
  if (hasErrorCode(error, 'file_access_required')) {
    return (
      <NoticeCard
        icon="key"
        title={t('share.fileAccess.title')}
        message={t('share.fileAccess.hint')}
        action={{
          label: t('share.fileAccess.start'),
          isBusy: isRequesting,
          onPress: requestFileAccess,
        }}
      />
    );
  }
  if (error) {
    return (
      <NoticeCard
        icon="alert"
        tone="danger"
        title={t('share.access.loadFailed')}
        message={getErrorMessage(error)}
        action={{ icon: 'refresh', label: t('common.tryAgain'), onPress: () => void refetch() }}
      />
    );
  }
  return <SkeletonList rowCount={1} />;
}
