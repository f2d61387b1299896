import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useOverlays } from '../../../../context/OverlayContext';
import {
  createDefaultLabel,
  getLabels,
  isDefaultLabel,
  type ListName,
  selectPastedLabels,
  validateLabel,
} from '../../../../domain/forms/itemEdits/labels';
import { editList, replaceListEntry } from '../../../../domain/forms/itemEdits/listEdits';
import { MAX_OPTION_COUNT } from '../../../../domain/forms/limits';
import type { Item } from '../../../../domain/forms/types';
import { formatDefaultLabel } from '../itemDefaults';
import { useItemEditor } from '../useItemEditor';
import { useStableCallback } from '../../useStableCallback';
import { useEntryRemoval } from './useEntryRemoval';

/** Each function keeps its identity, so that typing in one row renders no other row. */
export interface RowHandlers {
  getErrorMessage: (index: number, label: string) => string | undefined;
  onRename: (index: number, label: string) => void;
  onPasteLines: (index: number, lines: string[]) => void;
  onNext: (index: number) => void;
  onMove: (index: number, targetIndex: number) => void;
  onRemove: (index: number) => void;
  onFocus: () => void;
}

interface LabelListState {
  labels: string[];
  /** The row that must take the focus. */
  focusIndex: number | null;
  /** Shown on the row at which the user exceeded `MAX_OPTION_COUNT`. */
  limitError: { index: number; message: string } | null;
  rowHandlers: RowHandlers;
  focusEntry(index: number): void;
  appendEntry(): void;
}

export function useLabelList(item: Item, listName: ListName): LabelListState {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const editItem = useItemEditor(item);
  const removeEntry = useEntryRemoval(item, listName);
  const [focusIndex, setFocusIndex] = useState<number | null>(null);
  const [limitError, setLimitError] = useState<LabelListState['limitError']>(null);
  const labels = getLabels(item, listName);
  const isFull = labels.length >= MAX_OPTION_COUNT;
  const limitMessage = t(`inspector.list.${listName}.limit`, { max: MAX_OPTION_COUNT });

  function getErrorMessage(index: number, label: string): string | undefined {
    const error = validateLabel(labels, index, label);
    return error ? t(`inspector.list.${listName}.${error}`) : undefined;
  }

  function renameEntry(index: number, label: string): void {
    setLimitError(null);
    editItem(editList, listName, { type: 'rename', index, label });
  }

  function insertEntryAfter(index: number): void {
    if (isFull) {
      setLimitError({ index, message: limitMessage });
      return;
    }
    const label = createDefaultLabel(labels, listName, formatDefaultLabel);
    editItem(editList, listName, { type: 'insert', index: index + 1, labels: [label] });
    setFocusIndex(index + 1);
  }

  function focusOrInsertNextEntry(index: number): void {
    if (isDefaultLabel(labels[index + 1] ?? '', listName, formatDefaultLabel)) {
      setFocusIndex(index + 1);
    } else {
      insertEntryAfter(index);
    }
  }

  function pasteLines(index: number, lines: string[]): void {
    const {
      labels: newLabels,
      duplicateCount,
      overflowCount,
    } = selectPastedLabels(labels, index, lines);
    editItem(replaceListEntry, listName, index, newLabels);
    if (overflowCount > 0) {
      const message = `${limitMessage} ${t('inspector.list.overflow', { count: overflowCount })}`;
      setLimitError({ index, message });
    }
    if (duplicateCount > 0) {
      showSnackbar({ message: t('inspector.list.duplicatesSkipped', { count: duplicateCount }) });
    }
  }

  function moveEntry(index: number, targetIndex: number): void {
    if (targetIndex in labels) {
      editItem(editList, listName, { type: 'move', index, targetIndex });
      AccessibilityInfo.announceForAccessibility(
        t('inspector.list.moved', { position: targetIndex + 1, total: labels.length }),
      );
    }
  }

  return {
    labels,
    focusIndex,
    limitError: isFull ? limitError : null,
    rowHandlers: {
      getErrorMessage: useStableCallback(getErrorMessage),
      onRename: useStableCallback(renameEntry),
      onPasteLines: useStableCallback(pasteLines),
      onNext: useStableCallback(focusOrInsertNextEntry),
      onMove: useStableCallback(moveEntry),
      onRemove: useStableCallback(removeEntry),
      onFocus: useStableCallback(() => setFocusIndex(null)),
    },
    focusEntry: setFocusIndex,
    appendEntry: () => insertEntryAfter(labels.length - 1),
  };
}
