import { useCallback } from 'react';

import { findItem } from '../../domain/ops/formContent';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useFormStore } from './actions/useFormStore';
import type { BuilderController } from './BuilderContext';

/** Android's back button closes the side pane, then the outline, before it leaves the form. */
export function useBuilderBackButton({ store, selectItem, showCards }: BuilderController): void {
  const isTablet = useIsTablet();
  const formStore = useFormStore();

  useBackButton(
    useCallback(() => {
      const { selectedItemId, isOutlineShown } = store.getState();
      if (isTablet && selectedItemId && findItem(formStore.getState().form, selectedItemId)) {
        selectItem(null);
        return true;
      }
      if (isOutlineShown) {
        showCards();
      }
      return isOutlineShown;
    }, [store, formStore, isTablet, selectItem, showCards]),
  );
}
