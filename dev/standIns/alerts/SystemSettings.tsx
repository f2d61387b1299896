import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../src/components/Button';
import { Card } from '../../../src/components/Card';
import { Text } from '../../../src/components/Text';
import { ToggleRow } from '../../../src/components/ToggleRow';
import { COLORS } from '../../../src/config/colors';
import { SPACING } from '../../../src/config/layout';
import type { SystemStore } from './systemStore';

export function SystemSettings({ store }: { store: SystemStore }): ReactElement {
  const { permission } = useStore(store);
  return (
    <View style={styles.screen}>
      <Text role="heading" variant="screenTitle">
        System settings
      </Text>
      <Card variant="rows">
        <ToggleRow
          title="Allow notifications"
          value={permission === 'granted'}
          onValueChange={(isOn) => store.setState({ permission: isOn ? 'granted' : 'denied' })}
        />
      </Card>
      <Button label="Back to Formfold" onPress={() => store.setState({ openScreen: null })} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    gap: SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: COLORS.dark.background,
  },
});
