import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ItemTypeIcon } from '../../components/ItemTypeIcon';
import { Text } from '../../components/Text';
import { SHADOW, SPACING } from '../../config/layout';
import type { ItemType } from '../../domain/forms/itemTypes';

/** Two decorative question cards. */
export function SignInIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.illustration}>
      <Card style={styles.backCard}>
        <TypeRow itemType="shortText" />
      </Card>
      <Card style={styles.frontCard}>
        <TypeRow itemType="radio">
          <Chip tone="danger" label={t('common.required')} />
        </TypeRow>
        <Text variant="cardTitle">{t('signIn.illustration.question')}</Text>
        <View style={styles.row}>
          <Icon name="ellipse-outline" />
          <Text>{t('signIn.illustration.firstOption')}</Text>
        </View>
        <View style={styles.row}>
          <Icon name="checkmark-circle" color="success" />
          <Text style={styles.label}>{t('signIn.illustration.correctOption')}</Text>
          <Chip label={t('common.points', { count: 2 })} />
        </View>
        <View style={styles.row}>
          <Icon name="ellipse-outline" />
          <Text style={styles.label}>{t('signIn.illustration.branchingOption')}</Text>
          <Chip tone="violet" icon="git-branch-outline" label={t('signIn.illustration.branch')} />
        </View>
      </Card>
    </View>
  );
}

interface TypeRowProps {
  itemType: ItemType;
  children?: ReactNode;
}

function TypeRow({ itemType, children }: TypeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <ItemTypeIcon itemType={itemType} />
      <Text variant="caption" style={styles.label}>
        {t(`common.itemType.${itemType}`)}
      </Text>
      {children}
      <Icon name="reorder-two" />
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: '100%', maxWidth: 420, marginVertical: 'auto' },
  backCard: {
    marginHorizontal: SPACING.xl,
    paddingBottom: 56,
    opacity: 0.6,
    transform: [{ rotate: '-4deg' }],
  },
  frontCard: {
    gap: SPACING.sm,
    marginTop: -48,
    boxShadow: SHADOW.raised,
    transform: [{ rotate: '2deg' }],
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
