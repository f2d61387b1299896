import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormChange } from '../../domain/changes/listFormChanges';
import { summarizeConflict } from '../../domain/changes/summarizeConflict';
import type { Form } from '../../domain/forms/types';
import { rebaseOps } from '../../domain/ops/rebaseOps';
import { mayOverwriteSwappedImage } from '../../domain/ops/reconcileForm';
import type { PendingOp } from '../../domain/ops/types';
import { Banner } from '../Banner';
import { SectionLabel } from '../SectionLabel';
import { describeChange, type EditDescription } from './describeChange';
import { EditList } from './EditList';
import { OverlapComparison } from './OverlapComparison';

export interface Conflict {
  baseForm: Form;
  localForm: Form;
  remoteForm: Form;
  pendingOps: readonly PendingOp[];
}

export function ConflictDetails({
  baseForm,
  localForm,
  remoteForm,
  pendingOps,
}: Conflict): ReactElement {
  const { t } = useTranslation();
  const { overlaps, remoteChanges, localChanges } = useMemo(
    () => summarizeConflict(baseForm, localForm, remoteForm),
    [baseForm, localForm, remoteForm],
  );
  const { droppedOps } = useMemo(
    () => rebaseOps(pendingOps, baseForm, remoteForm),
    [pendingOps, baseForm, remoteForm],
  );

  function describeRemoteChange(change: FormChange): EditDescription {
    const description = describeChange(change, remoteForm);
    const count = droppedOps.filter(
      ({ op }) => change.type === 'deleted' && 'itemId' in op && op.itemId === change.item.itemId,
    ).length;
    return count > 0
      ? { ...description, detail: t('sync.conflict.willDrop', { count }) }
      : description;
  }

  return (
    <>
      {mayOverwriteSwappedImage(pendingOps, baseForm, remoteForm) && (
        <Banner icon="image-outline" message={t('sync.conflict.imageWarning')} />
      )}
      {overlaps.length > 0 && <SectionLabel>{t('sync.conflict.overlaps')}</SectionLabel>}
      {overlaps.map((overlap, index) => (
        <OverlapComparison
          key={index}
          overlap={overlap}
          localForm={localForm}
          remoteForm={remoteForm}
        />
      ))}
      <EditList
        heading={t('sync.conflict.remoteChanges')}
        tone="violet"
        edits={remoteChanges.map(describeRemoteChange)}
      />
      <EditList
        heading={t('sync.conflict.localChanges')}
        tone="primary"
        edits={localChanges.map((change) => describeChange(change, localForm))}
      />
    </>
  );
}
