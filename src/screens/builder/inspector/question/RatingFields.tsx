import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getRatingIcon } from '../../../../components/formItems/ratingIcons';
import { Icon } from '../../../../components/Icon';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { RADIUS, SPACING } from '../../../../config/layout';
import { createStylesHook } from '../../../../context/ThemeContext';
import { updateRating } from '../../../../domain/forms/itemEdits/questionEdits';
import { RATING_RANGE } from '../../../../domain/forms/limits';
import type { Item, RatingQuestion } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { NumberStepper } from '../fields/NumberStepper';
import { useItemEditor } from '../useItemEditor';

const ICON_TYPES = ['STAR', 'HEART', 'THUMB_UP'] as const;

interface RatingFieldsProps {
  item: Item;
  rating: RatingQuestion;
}

export function RatingFields({ item, rating }: RatingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const editItem = useItemEditor(item);
  return (
    <FieldGroup heading={t('inspector.rating.heading')}>
      <View style={styles.preview}>
        {range(rating.ratingScaleLevel).map((level) => (
          <Icon key={level} name={getRatingIcon(rating.iconType, true)} size={26} color="warning" />
        ))}
      </View>
      <SegmentedControl
        segmentRole="radio"
        label={t('inspector.rating.icon')}
        segments={ICON_TYPES.map((value) => ({ value, label: t(`inspector.rating.${value}`) }))}
        selectedValue={rating.iconType}
        onSelect={(iconType) => editItem(updateRating, { iconType })}
      />
      <NumberStepper
        label={t('inspector.rating.level')}
        value={rating.ratingScaleLevel}
        range={RATING_RANGE}
        onSave={(ratingScaleLevel) => editItem(updateRating, { ratingScaleLevel })}
      />
    </FieldGroup>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningContainer,
  },
}));
