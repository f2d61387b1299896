import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { getItemTitle } from '../../../components/formItems/getItemTitle';
import type { ChoiceOption } from '../../../domain/forms/types';
import { findItem } from '../../../domain/ops/formContent';
import { useFormState } from '../../../hooks/forms/useFormState';

/** Names an option's branch target. */
export function BranchChip({ option }: { option: ChoiceOption }): ReactElement | null {
  const { t } = useTranslation();
  const { goToAction, goToSectionId } = option;
  const pageBreak = useFormState((state) =>
    goToSectionId ? findItem(state.form, goToSectionId) : undefined,
  );

  function getLabel(): string | undefined {
    switch (goToAction) {
      case 'SUBMIT_FORM':
      case 'RESTART_FORM':
        return t(`inspector.branching.${goToAction}`);
      default:
        return pageBreak && getItemTitle(pageBreak);
    }
  }

  const label = getLabel();
  return label === undefined ? null : (
    <Chip tone="violet" icon="git-branch-outline" label={label} style={styles.chip} />
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '48%' },
});
