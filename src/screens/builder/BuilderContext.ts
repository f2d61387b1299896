import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from '../../context/useRequiredContext';

export interface BuilderState {
  /** The subject of the Inspector and the move menu. New items are inserted after it. */
  selectedItemId: string | null;
  shouldFocusTitle: boolean;
  isOutlineShown: boolean;
  /** The list scrolls to this item and then resets it. */
  scrollTargetId: string | null;
}

interface SheetOpeners {
  openInspector(): void;
  openMoveMenu(): void;
  openSettings(): void;
  openTypeMenu(): void;
}

/** Never changes identity, so a card re-renders only for the state that it selects. */
export interface BuilderController extends SheetOpeners {
  store: StoreApi<BuilderState>;
  selectItem(itemId: string | null): void;
  /** Selects the item and scrolls to it. */
  revealItem(itemId: string): void;
  showOutline(): void;
  showCards(scrollTargetId?: string | null): void;
}

export const BuilderContext = createContext<BuilderController | null>(null);

export function createBuilderController(sheetOpeners: SheetOpeners): BuilderController {
  const store = createStore<BuilderState>(() => ({
    selectedItemId: null,
    shouldFocusTitle: false,
    isOutlineShown: false,
    scrollTargetId: null,
  }));
  return {
    ...sheetOpeners,
    store,
    selectItem: (itemId) => store.setState({ selectedItemId: itemId, shouldFocusTitle: false }),
    revealItem: (itemId) =>
      store.setState({ selectedItemId: itemId, shouldFocusTitle: false, scrollTargetId: itemId }),
    showOutline: () => store.setState({ isOutlineShown: true, selectedItemId: null }),
    showCards: (scrollTargetId = null) => store.setState({ isOutlineShown: false, scrollTargetId }),
  };
}

export function useBuilder(): BuilderController {
  return useRequiredContext(BuilderContext, 'BuilderContext');
}

export function useBuilderState<Selection>(
  selector: (state: BuilderState) => Selection,
): Selection {
  return useStore(useBuilder().store, selector);
}
