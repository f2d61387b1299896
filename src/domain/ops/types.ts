import type { Form, FormSettings, Item } from '../forms/types';

export interface EditableInfo {
  title: string;
  description: string;
}

export interface EditableSettings {
  isQuiz: boolean;
  emailCollectionType: NonNullable<FormSettings['emailCollectionType']>;
}

export interface CreateItemOp {
  type: 'createItem';
  itemId: string;
  item: Item;
  /** `null` is the start of the form. */
  precedingItemId: string | null;
}

/** Writes only the fields in which `newItem` differs from `oldItem`. */
export interface UpdateItemOp {
  type: 'updateItem';
  itemId: string;
  oldItem: Item;
  newItem: Item;
}

export interface MoveItemOp {
  type: 'moveItem';
  itemId: string;
  item: Item;
  oldPrecedingItemId: string | null;
  precedingItemId: string | null;
}

export interface DeleteItemOp {
  type: 'deleteItem';
  itemId: string;
  item: Item;
}

export interface UpdateInfoOp {
  type: 'updateFormInfo';
  oldInfo: EditableInfo;
  newInfo: EditableInfo;
}

export interface UpdateSettingsOp {
  type: 'updateSettings';
  oldSettings: EditableSettings;
  newSettings: EditableSettings;
}

export type ItemOp = CreateItemOp | UpdateItemOp | MoveItemOp | DeleteItemOp;

/** One batch request, addressed by item id. Indexes and update masks are computed at send time. */
export type Op = ItemOp | UpdateInfoOp | UpdateSettingsOp;

/** Computes the ops of one user action from the displayed form. */
export type FormEdit = (form: Form) => Op[];

export const REJECTION_CODES = [
  'google_rejected',
  'image_rejected',
  'form_too_large',
  'invalid_request',
  'payload_too_large',
] as const;

export type RejectionCode = (typeof REJECTION_CODES)[number];

export interface PendingOp {
  opId: string;
  op: Op;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Set while the op is failed. */
  errorCode: RejectionCode | null;
}
