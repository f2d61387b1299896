import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { READABLE_COLUMN, SIZE, SPACING } from '../../../config/layout';
import type { Respondent } from '../../../domain/responses/respondents';
import { useSubmittedTime } from '../../../hooks/responses/useSubmittedTime';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { formatOutOf, getRespondentName } from '../labels';

interface PagerControlsProps {
  respondent: Respondent;
  total: number;
  onStep: (offset: number) => void;
  onFind: () => void;
}

export function PagerControls({
  respondent,
  total,
  onStep,
  onFind,
}: PagerControlsProps): ReactElement {
  const { t } = useTranslation();
  const time = useSubmittedTime(respondent.response);
  const position = formatOutOf(respondent.index + 1, total);
  useAnnouncement(getRespondentName(respondent));

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <IconButton
          isFilled
          icon="chevron-back"
          label={t('responses.individual.previous')}
          isDisabled={respondent.index === 0}
          onPress={() => onStep(-1)}
        />
        <Touchable
          aria-label={t('responses.individual.findLabel', { position, time })}
          onPress={() => onFind()}
          style={styles.findButton}
        >
          <View style={styles.position}>
            <Text variant="cardTitle" maxFontSizeMultiplier={1.4}>
              {position}
            </Text>
            <Icon name="search" size={16} color="primary" />
          </View>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {time}
          </Text>
        </Touchable>
        <IconButton
          isFilled
          icon="chevron-forward"
          label={t('responses.individual.next')}
          isDisabled={respondent.index === total - 1}
          onPress={() => onStep(1)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10, paddingVertical: 10 },
  findButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZE.touchTarget,
  },
  position: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
