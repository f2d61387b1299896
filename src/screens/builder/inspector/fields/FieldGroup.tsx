import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../../../components/SectionLabel';
import { SPACING } from '../../../../config/layout';
import { Hint } from './Hint';

interface FieldGroupProps {
  heading: string;
  hint?: string;
  children: ReactNode;
}

export function FieldGroup({ heading, hint, children }: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <SectionLabel>{heading}</SectionLabel>
      {children}
      {hint !== undefined && <Hint>{hint}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, paddingTop: 2 },
});
