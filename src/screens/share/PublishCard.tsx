import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { ToggleRow } from '../../components/ToggleRow';
import { useDisabledReason } from '../../hooks/sharing/useDisabledReason';
import { usePublishStatus } from '../../hooks/sharing/usePublishStatus';
import { useSharing } from '../../hooks/sharing/useSharing';
import { LegacyFormCard } from './LegacyFormCard';

export function PublishCard(): ReactElement {
  const { t } = useTranslation();
  const { status, requestedStatus, isChanging, setStatus } = usePublishStatus();
  const { data: sharing } = useSharing();
  const disabledReason = useDisabledReason();

  if (status === 'legacy') {
    return <LegacyFormCard />;
  }

  const displayedStatus = requestedStatus ?? status;
  const isPublished = displayedStatus !== 'unpublished';
  const isPublishedChanging = isChanging && (status === 'unpublished' || !isPublished);
  const isAcceptingChanging = isChanging && !isPublishedChanging;
  const accessSummary =
    sharing &&
    t(`share.access.summary.${sharing.responderAccess}`, { domain: sharing.responderDomain });
  const acceptingHints = {
    unpublished: t('share.publish.publishFirst'),
    closed: t('share.publish.closedHint'),
    open: undefined,
  };

  return (
    <Card variant="rows">
      <ToggleRow
        title={t('share.publish.published')}
        subtitle={
          disabledReason ?? (isPublished ? accessSummary : t('share.publish.unpublishedHint'))
        }
        value={isPublished}
        isBusy={isPublishedChanging}
        isDisabled={disabledReason !== undefined || isAcceptingChanging}
        onValueChange={(value) => setStatus(value ? 'open' : 'unpublished')}
      />
      <Divider />
      <ToggleRow
        title={t('share.publish.accepting')}
        subtitle={disabledReason ?? acceptingHints[displayedStatus]}
        value={displayedStatus === 'open'}
        isBusy={isAcceptingChanging}
        isDisabled={disabledReason !== undefined || !isPublished || isPublishedChanging}
        onValueChange={(value) => setStatus(value ? 'open' : 'closed')}
      />
    </Card>
  );
}
