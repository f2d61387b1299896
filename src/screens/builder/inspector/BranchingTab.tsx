import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Banner } from '../../../components/Banner';
import { type PickerChoice, PickerField } from '../../../components/PickerField';
import { Text } from '../../../components/Text';
import {
  getBranchTarget,
  hasCustomBranch,
  hasLaterBranchingItem,
  setBranch,
} from '../../../domain/forms/itemEdits/branchEdits';
import { getOptions } from '../../../domain/forms/itemEdits/labels';
import type { Item } from '../../../domain/forms/types';
import { useFormState } from '../../../hooks/forms/useFormState';
import { Hint } from './fields/Hint';
import { useDeferredRows } from './useDeferredRows';
import { type ItemEditor, useItemEditor } from './useItemEditor';

/** The first section has no page break. "Restart form" leads to it. */
const FIRST_PAGE_BREAK_SECTION_NUMBER = 2;

export function BranchingTab({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const targetChoices = useTargetChoices();
  const options = useDeferredRows(getOptions(item));
  const isOverridden = useFormState(({ form }) => hasLaterBranchingItem(form, item.itemId));

  return (
    <>
      <Hint>{t('inspector.branching.hint')}</Hint>
      {isOverridden && <Banner icon="alert-circle" message={t('inspector.branching.overridden')} />}
      {options.map((option, index) => (
        <BranchRow
          key={index}
          index={index}
          label={option.value ?? t('common.other')}
          target={getBranchTarget(option)}
          isCustom={hasCustomBranch(option)}
          targetChoices={targetChoices}
          editItem={editItem}
        />
      ))}
    </>
  );
}

function useTargetChoices(): PickerChoice[] {
  const { t } = useTranslation();
  const pageBreaks = useFormState(
    useShallow(({ form }) => form.items.filter((item) => item.pageBreakItem)),
  );
  return useMemo(
    () => [
      { value: 'NEXT_SECTION', label: t('inspector.branching.NEXT_SECTION') },
      ...pageBreaks.map(({ itemId, title }, index) => ({
        value: itemId,
        label: t('inspector.branching.section', {
          number: index + FIRST_PAGE_BREAK_SECTION_NUMBER,
          title: title || t('common.untitledSection'),
        }),
      })),
      { value: 'RESTART_FORM', label: t('inspector.branching.RESTART_FORM') },
      { value: 'SUBMIT_FORM', label: t('inspector.branching.SUBMIT_FORM') },
    ],
    [pageBreaks, t],
  );
}

interface BranchRowProps {
  index: number;
  label: string;
  target: string;
  isCustom: boolean;
  targetChoices: readonly PickerChoice[];
  editItem: ItemEditor;
}

const BranchRow = memo(function BranchRow({
  index,
  label,
  target,
  isCustom,
  targetChoices,
  editItem,
}: BranchRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Text variant="label" numberOfLines={3}>
        {label}
      </Text>
      <PickerField
        label={t('inspector.branching.picker', { label })}
        icon={isCustom ? 'git-branch-outline' : 'arrow-forward'}
        tone={isCustom ? 'violet' : undefined}
        choices={targetChoices}
        selectedValue={target}
        onSelect={(newTarget) => editItem(setBranch, index, newTarget)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6 },
});
