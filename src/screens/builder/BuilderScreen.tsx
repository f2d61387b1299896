import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FloatingButton } from '../../components/FloatingButton';
import { FormHeader } from '../../components/FormHeader';
import { FormSettingsSheet } from '../../components/formMenu/FormSettingsSheet';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../config/layout';
import { useFormState } from '../../hooks/forms/useFormState';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useSheet } from '../../hooks/useSheet';
import { BuilderContext, createBuilderController } from './BuilderContext';
import { ItemInspector } from './ItemInspector';
import { MoveMenu } from './MoveMenu';
import { TypeMenu } from './TypeMenu';
import { useBuilderBackButton } from './useBuilderBackButton';
import { useStableCallback } from './useStableCallback';
import { Workspace } from './workspace/Workspace';

export function BuilderScreen(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useFormState((state) => state.canEdit);
  const inspectorSheet = useSheet();
  const moveSheet = useSheet();
  const settingsSheet = useSheet();
  const typeSheet = useSheet();
  const isTablet = useIsTablet();
  // A tablet's side pane follows the selection, so it needs no opening.
  const openInspector = useStableCallback(() => !isTablet && inspectorSheet.open());
  const [controller] = useState(() =>
    createBuilderController({
      openInspector,
      openMoveMenu: moveSheet.open,
      openSettings: settingsSheet.open,
      openTypeMenu: typeSheet.open,
    }),
  );
  useBuilderBackButton(controller);

  return (
    <BuilderContext value={controller}>
      <Screen>
        <FormHeader />
        <ConnectionBanner />
        {!canEdit && (
          <Banner
            tone="primary"
            icon="eye-outline"
            message={t('builder.viewOnly')}
            style={styles.banner}
          />
        )}
        <View style={styles.columns}>
          <View style={styles.workspace}>
            <Workspace />
            {canEdit && (
              <FloatingButton
                variant="compact"
                label={t('builder.add.title')}
                onPress={typeSheet.open}
              />
            )}
          </View>
          {canEdit && <ItemInspector control={inspectorSheet} />}
        </View>
        {canEdit && (
          <>
            <TypeMenu control={typeSheet} />
            <MoveMenu control={moveSheet} />
            <FormSettingsSheet control={settingsSheet} />
          </>
        )}
      </Screen>
    </BuilderContext>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  columns: { flex: 1, flexDirection: 'row' },
  workspace: { flex: 1, overflow: 'hidden' },
});
