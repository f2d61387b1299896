import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Tone } from '../../config/colors';
import { RADIUS, SHADOW, SPACING } from '../../config/layout';
import { createStylesHook, useColors } from '../../context/ThemeContext';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { TemplateId } from './templates';

const THUMBNAILS: Record<TemplateId, { icon: IconName; tone: Tone }> = {
  blank: { icon: 'document-outline', tone: 'neutral' },
  quiz: { icon: 'school', tone: 'violet' },
  rsvp: { icon: 'calendar', tone: 'warning' },
  feedback: { icon: 'chatbubbles', tone: 'teal' },
};

/** Below this window height the thumbnails shrink, so that the title field stays in view. */
const MIN_HEIGHT_FOR_LINES = 720;

interface TemplateCardProps {
  templateId: TemplateId;
  isSelected: boolean;
  onSelect: () => void;
}

export function TemplateCard({
  templateId,
  isSelected,
  onSelect,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const hasLines = useWindowDimensions().height >= MIN_HEIGHT_FOR_LINES;
  const { icon, tone } = THUMBNAILS[templateId];
  const lineStyle = [styles.line, { backgroundColor: colors[tone] }];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, hasLargeText && styles.fullWidthCard, isSelected && styles.selectedCard]}
    >
      <View style={[styles.thumbnail, { backgroundColor: colors[`${tone}Container`] }]}>
        <Icon name={icon} size={26} color={tone} />
        {hasLines && <View style={[lineStyle, styles.longLine]} />}
        {hasLines && <View style={[lineStyle, styles.shortLine]} />}
      </View>
      <View style={styles.nameRow}>
        <Text variant="cardTitle" style={styles.name}>
          {t(`templates.${templateId}.name`)}
        </Text>
        {isSelected && <Icon name="checkmark-circle" color="primary" />}
      </View>
      <Text variant="caption" color="textSecondary">
        {t(`templates.${templateId}.summary`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: 140,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  fullWidthCard: { flexBasis: '100%' },
  selectedCard: { borderColor: colors.primary },
  thumbnail: { gap: SPACING.sm, marginBottom: 10, padding: SPACING.md, borderRadius: RADIUS.field },
  line: { height: 7, borderRadius: RADIUS.pill, opacity: 0.25 },
  longLine: { width: '70%' },
  shortLine: { width: '48%' },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
}));
