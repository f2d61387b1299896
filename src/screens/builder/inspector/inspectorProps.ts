/** The callbacks only report a request; the Builder confirms it, edits and closes the Inspector. */
export interface InspectorProps {
  itemId: string | null;
  shouldFocusTitle: boolean;
  pickImage: () => Promise<string | null>;
  onDuplicate: (itemId: string) => void;
  onDelete: (itemId: string) => void;
  onMergeSection: (itemId: string) => void;
  /** A change of type between a question and a grid replaces the item. */
  onItemIdChange: (newItemId: string) => void;
}
