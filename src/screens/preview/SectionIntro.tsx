import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { getSectionTitle } from '../../components/formItems/getItemTitle';
import { GradientCard } from '../../components/GradientCard';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { isItemRequired } from '../../domain/forms/questions';
import type { Section } from '../../domain/forms/sections';

interface SectionIntroProps {
  section: Section;
  index: number;
  sectionCount: number;
}

export function SectionIntro({ section, index, sectionCount }: SectionIntroProps): ReactElement {
  const { t } = useTranslation();
  const hasRequiredItem = section.items.some(isItemRequired);
  const position = t('builder.section.position', { number: index + 1, total: sectionCount });
  return (
    <GradientCard style={styles.card}>
      <Text role="heading" variant="heading" color="onGradient">
        {getSectionTitle(section)}
      </Text>
      {section.description !== '' && <Text color="onGradientSecondary">{section.description}</Text>}
      {(sectionCount > 1 || hasRequiredItem) && (
        <View style={styles.chips}>
          {sectionCount > 1 && <Chip tone="onGradient" label={position} />}
          {hasRequiredItem && <Chip tone="onGradient" label={t('preview.requiredLegend')} />}
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
