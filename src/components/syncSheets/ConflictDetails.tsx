import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../config/layout';
import type { FormChange } from '../../domain/changes/listFormChanges';
import { summarizeConflict } from '../../domain/changes/summarizeConflict';
import type { Form } from '../../domain/forms/types';
import type { OpQueue } from '../../domain/ops/formRecord';
import { mayOverwriteSwappedImage } from '../../domain/ops/reconcileForm';
import { Banner } from '../Banner';
import { SectionLabel } from '../SectionLabel';
import { describeChange, type EditDescription } from './describeChange';
import { EditList } from './EditList';
import { OverlapComparison } from './OverlapComparison';

export interface Conflict extends OpQueue {
  remoteForm: Form;
}

export function ConflictDetails({ conflict }: { conflict: Conflict }): ReactElement {
  const { t } = useTranslation();
  const { forms, overlaps, remoteChanges, localChanges, droppedOps } = useMemo(
    () => summarizeConflict(conflict, conflict.remoteForm),
    [conflict],
  );

  function describeRemoteChange(change: FormChange): EditDescription {
    const description = describeChange(change, forms.remote);
    const count = droppedOps.filter(
      ({ op }) => change.type === 'deleted' && 'itemId' in op && op.itemId === change.item.itemId,
    ).length;
    return count > 0
      ? { ...description, detail: t('sync.conflict.willDrop', { count }) }
      : description;
  }

  return (
    <>
      {mayOverwriteSwappedImage(conflict.pendingOps, conflict.baseForm, forms.remote) && (
        <Banner icon="image-outline" message={t('sync.conflict.imageWarning')} />
      )}
      {overlaps.length > 0 && (
        <View style={styles.overlaps}>
          <SectionLabel>{t('sync.conflict.overlaps')}</SectionLabel>
          {overlaps.map((overlap, index) => (
            <OverlapComparison key={index} overlap={overlap} forms={forms} />
          ))}
        </View>
      )}
      <EditList
        heading={t('sync.conflict.remoteChanges')}
        tone="violet"
        edits={remoteChanges.map(describeRemoteChange)}
      />
      <EditList
        heading={t('sync.conflict.localChanges')}
        tone="primary"
        edits={localChanges.map((change) => describeChange(change, forms.local))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlaps: { gap: SPACING.md, marginTop: SPACING.xs },
});
