import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../../domain/errorCodes';
import type { DriveFile, Form } from '../../domain/forms/types';
import type { FormSummary, OpQueue, PublishState, SyncState } from '../../domain/ops/formRecord';
import type { FormEdit, PendingOp } from '../../domain/ops/types';

export type { FormSummary, PublishState, SyncState };

export interface FormListState {
  /** Most recently edited first. */
  summaries: readonly FormSummary[];
}

/** `sending` lasts until Google confirms the op, so it includes the wait before a retry. */
export type OpState = 'queued' | 'sending' | 'failed' | 'conflict';

export interface PendingOpWithState extends PendingOp {
  state: OpState;
}

export interface FormState extends OpQueue {
  /** Until this is `loaded`, `form` is an empty placeholder that cannot be edited. */
  loadState: 'loading' | 'loaded' | 'failed';
  loadErrorCode: AppErrorCode | null;
  /** Google's id; `null` until the form is created there. */
  formId: string | null;
  canEdit: boolean;
  /** The displayed form: `baseForm` with every pending op applied. */
  form: Form;
  /** Google's version, while `syncState` is `conflict`. */
  remoteForm: Form | null;
  pendingOps: readonly PendingOpWithState[];
  syncState: SyncState;
  /** Why the whole queue stopped. A failed op has its own `errorCode`. */
  syncErrorCode: AppErrorCode | null;
  isSyncing: boolean;
  /** Number of ops that the repair at launch dropped. */
  droppedOpCount: number;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
  nextRetryAt: number | null;
}

/** The queue waits until one of the two is called. Later calls do nothing. */
export interface UndoableEdit {
  undoEdit(): Promise<void>;
  confirmEdit(): void;
}

export type ReapplyResult =
  | { status: 'reapplied'; droppedOpCount: number }
  /** Nothing was rebased: `remoteForm` holds changes that the user has not reviewed. */
  | { status: 'changedAgain'; remoteForm: Form };

export interface SavedCopy {
  localId: string;
  /** Items that Google cannot recreate in full: file uploads and those with uploaded images. */
  incompleteItemCount: number;
}

/** A method that writes rejects with `StorageError`; one that calls the server, with `ApiError`. */
export interface FormsService {
  listStore: StoreApi<FormListState>;
  /** Resolves with the `localId` without waiting for the network. */
  createForm(options: { title: string; edit?: FormEdit }): Promise<string>;
  /** Resolves with the file's `localId`, which is the existing one if the file is in the list. */
  addDriveFile(file: DriveFile): Promise<string>;
  /** Resolves once the list is current. Form contents are then fetched in the background. */
  refreshList(): Promise<void>;
  /** Removes the form and its pending ops from this device only. */
  removeForm(localId: string): Promise<void>;

  /** Starts loading the form from SQLite on first use. */
  getFormStore(localId: string): StoreApi<FormState>;
  /** Resolves with the state once the form is loaded from SQLite. */
  loadForm(localId: string): Promise<FormState>;
  /** Refreshes now, on reconnect and on return to the app, until the result is called. */
  openForm(localId: string): () => void;
  refreshForm(localId: string): Promise<void>;
  /** Defers refreshes until the result is called. */
  holdRefreshes(localId: string): () => void;
  /** Stores a state that Google has confirmed. */
  setPublishState(localId: string, publishState: PublishState): Promise<void>;

  /** Changes the displayed form synchronously, and reverts it if the write fails. */
  editForm(localId: string, edit: FormEdit): Promise<void>;
  editFormWithUndo(localId: string, edit: FormEdit): Promise<UndoableEdit>;
  /** Resolves with the local URI to put in `imageItem.image.sourceUri`. */
  saveImage(localId: string, base64: string): Promise<string>;
  /** Resolves with the base64 bytes, or `null` once Google holds the image. */
  loadImage(localUri: string): Promise<string | null>;

  /** Flushes with a fresh backoff, or else refreshes. A failure is reported in the form's state. */
  syncNow(localId: string): Promise<void>;
  retryOp(localId: string, opId: string): Promise<void>;
  /** Resolves with the number of later ops that were dropped because they depended on `opId`. */
  discardOp(localId: string, opId: string): Promise<number>;
  /** `reviewedForm` is the online version on which the user based the choice. */
  reapplyEdits(localId: string, reviewedForm: Form): Promise<ReapplyResult>;
  discardEdits(localId: string): Promise<void>;
  /** Creates a form with the displayed content. The original stays in the list. */
  saveAsNewForm(localId: string): Promise<SavedCopy>;

  /** After this call the service starts no write and no request. */
  stop(): void;
}
