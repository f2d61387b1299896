import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FormHeader } from '../../components/FormHeader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { ResponderAccessWarning } from '../../components/sharing/ResponderAccessWarning';
import { useFormState } from '../../hooks/forms/useFormState';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { CollaboratorsSection } from './collaborators/CollaboratorsSection';
import { LinkCard } from './link/LinkCard';
import { LiveCountSection } from './LiveCountSection';
import { PublishCard } from './PublishCard';
import { ResponderAccessCard } from './ResponderAccessCard';
import { useShareRefresh } from './useShareRefresh';

export function ShareScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useFormState((state) => state.canEdit);
  const pendingOpCount = useFormState((state) => state.pendingOps.length);
  const refreshControl = useRefreshControl(useShareRefresh());

  return (
    <Screen>
      <FormHeader />
      <ConnectionBanner offlineMessage={t('share.offline')} />
      <ScrollContent refreshControl={refreshControl}>
        {!canEdit && <Banner icon="eye-outline" tone="primary" message={t('share.viewOnly')} />}
        {pendingOpCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            message={t('share.unsentEdits', { count: pendingOpCount })}
          />
        )}
        <PublishCard />
        <ResponderAccessWarning />
        <LinkCard />
        {canEdit && (
          <>
            <SectionLabel>{t('share.access.heading')}</SectionLabel>
            <ResponderAccessCard />
            <LiveCountSection />
            <CollaboratorsSection />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
