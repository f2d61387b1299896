import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../../src/components/IconButton';
import { COLORS } from '../../../src/config/colors';
import { SPACING } from '../../../src/config/layout';
import { ThemeContext } from '../../../src/context/ThemeContext';
import { AlertCard } from './AlertCard';
import { LockScreen } from './LockScreen';
import { StatusIsland } from './StatusIsland';
import { SystemSettings } from './SystemSettings';
import type { SystemStore } from './systemStore';

/** A status bar with the newest alert and the island. It has no height while it has neither. */
export function SystemUi({ store }: { store: SystemStore }): ReactElement {
  const { alerts, liveCounts, openScreen } = useStore(store);
  const [newestAlert] = alerts;
  const hasLiveCount = Object.keys(liveCounts).length > 0;

  return (
    <ThemeContext value="dark">
      {(newestAlert || hasLiveCount) && (
        <View role="region" aria-label="Status bar" style={styles.statusBar}>
          {newestAlert && <AlertCard store={store} alert={newestAlert} isCompact />}
          <StatusIsland store={store} isCompact={newestAlert !== undefined} />
          <IconButton
            icon="lock-closed-outline"
            iconSize={18}
            label="Lock the phone"
            onPress={() => store.setState({ openScreen: 'lockScreen' })}
          />
        </View>
      )}
      {openScreen !== null && (
        <Modal
          aria-label={openScreen === 'lockScreen' ? 'Lock screen' : 'System settings'}
          onRequestClose={() => store.setState({ openScreen: null })}
        >
          {openScreen === 'lockScreen' ? (
            <LockScreen store={store} />
          ) : (
            <SystemSettings store={store} />
          )}
        </Modal>
      )}
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    height: 56,
    paddingLeft: SPACING.sm,
    backgroundColor: COLORS.dark.surface,
  },
});
