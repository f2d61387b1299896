import { format } from 'date-fns';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../src/components/Button';
import { IconButton } from '../../../src/components/IconButton';
import { ListRow } from '../../../src/components/ListRow';
import { Logo } from '../../../src/components/Logo';
import { Text } from '../../../src/components/Text';
import { COLORS } from '../../../src/config/colors';
import { RADIUS, READABLE_COLUMN, SPACING } from '../../../src/config/layout';
import { useNow } from '../../../src/hooks/useNow';
import type { LiveCountContent } from '../../../src/lib/device/alerts/types';
import { AlertCard } from './AlertCard';
import { StatusIsland } from './StatusIsland';
import { type SystemStore, tapForm } from './systemStore';

const WALLPAPER_COLORS = [COLORS.dark.background, COLORS.dark.brand, COLORS.light.violet] as const;
const CLOCK_INTERVAL_MS = 10_000;

export function LockScreen({ store }: { store: SystemStore }): ReactElement {
  const { alerts, liveCounts } = useStore(store);
  const now = useNow(CLOCK_INTERVAL_MS);

  return (
    <LinearGradient colors={WALLPAPER_COLORS} locations={[0, 0.68, 1]} style={styles.wallpaper}>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusIsland store={store} />
        <View style={styles.clock}>
          <Text variant="heading" weight="regular">
            {format(now, 'EEEE d MMMM')}
          </Text>
          <Text variant="count" style={styles.time}>
            {format(now, 'H:mm')}
          </Text>
        </View>
        {Object.entries(liveCounts).map(([liveCountId, content]) => (
          <ListRow
            key={liveCountId}
            testID="system-live-count"
            title={content.title}
            subtitle={content.caption}
            leading={<Logo size={38} />}
            trailing={<Total content={content} />}
            onPress={() => tapForm(store, content.localId)}
            style={styles.liveCount}
          />
        ))}
        {alerts.map((alert, index) => (
          <AlertCard key={index} store={store} alert={alert} />
        ))}
      </ScrollView>
      <View style={styles.actions}>
        <IconButton
          isFilled
          icon="settings-outline"
          label="System settings"
          onPress={() => store.setState({ openScreen: 'settings' })}
        />
        <Button
          size="medium"
          variant="surface"
          icon="lock-open-outline"
          label="Unlock"
          onPress={() => store.setState({ openScreen: null })}
        />
        <IconButton
          isFilled
          icon="trash-outline"
          label="Clear the lock screen"
          onPress={() => store.setState({ alerts: [], liveCounts: {} })}
        />
      </View>
    </LinearGradient>
  );
}

function Total({ content }: { content: LiveCountContent }): ReactElement {
  const { totalText, isStale, staleText, newCountText } = content;
  return (
    <View style={styles.total}>
      <Text variant="count" color={isStale ? 'textSecondary' : 'text'} testID="system-live-total">
        {totalText}
      </Text>
      <Text variant="caption" color={isStale ? 'warning' : 'success'}>
        {isStale ? staleText : newCountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1 },
  content: { ...READABLE_COLUMN, flexGrow: 1, gap: SPACING.md, padding: SPACING.md },
  clock: { flexGrow: 1, alignItems: 'center', paddingTop: SPACING.xl },
  time: { fontSize: 88, lineHeight: 104 },
  liveCount: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.headerCard,
    backgroundColor: COLORS.dark.surface,
  },
  total: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: SPACING.xl },
});
