import { Mutex } from 'async-mutex';

import { listFormSummaries } from '../../db/formsRepository';
import { deleteNeverReferencedImages } from '../../db/pendingImagesRepository';
import { editForm, editFormWithUndo } from '../sync/editActions';
import type { FormSession, SyncDependencies } from '../sync/FormSession';
import {
  discardEdits,
  discardOp,
  reapplyEdits,
  retryOp,
  setPublishState,
} from '../sync/queueActions';
import { refreshForm } from '../sync/refreshForm';
import { addDriveFile, createForm, type FormListContext, removeForm } from './formList';
import { createFormListStore } from './formListStore';
import { FormRegistry } from './FormRegistry';
import { loadImage, saveImage } from './pendingImages';
import { refreshList } from './refreshList';
import { saveAsNewForm } from './saveAsNewForm';
import type { FormsService } from './types';

/** Reads only the list's summaries. Queues with unsent edits then flush in the background. */
export async function createFormsService(dependencies: SyncDependencies): Promise<FormsService> {
  const { accountSub, database, diagnostics } = dependencies;
  const listStore = createFormListStore(
    await database.runQuery((connection) => listFormSummaries(connection, accountSub)),
  );
  const registry = new FormRegistry(dependencies, listStore);
  const context: FormListContext = { ...dependencies, listStore, registry, listLock: new Mutex() };

  database
    .runTransaction(deleteNeverReferencedImages)
    .catch((error: unknown) => diagnostics.reportFailure('sync', error));
  registry.restartAllFlushes();

  /** For a choice in a sheet, after which the user expects the queue to move at once. */
  async function runAndFlush<Result>(
    localId: string,
    action: (session: FormSession) => Promise<Result>,
  ): Promise<Result> {
    const result = await registry.runAction(localId, action);
    void registry.restartFlush(localId);
    return result;
  }

  return {
    listStore,
    createForm: (options) => createForm(context, options),
    addDriveFile: (file) => addDriveFile(context, file),
    refreshList: () => refreshList(context),
    removeForm: (localId) => removeForm(context, localId),

    getFormStore: (localId) => registry.getSession(localId).store,
    async loadForm(localId) {
      const session = registry.getSession(localId);
      await session.ensureLoaded();
      return session.store.getState();
    },
    openForm: (localId) => registry.openForm(localId),
    refreshForm: (localId) => registry.runAction(localId, refreshForm),
    holdRefreshes: (localId) =>
      registry.getSession(localId).holdRefreshes(() => void registry.tryRefresh(localId)),
    setPublishState: (localId, publishState) =>
      registry.runAction(localId, (session) => setPublishState(session, publishState)),

    editForm: (localId, edit) => registry.runAction(localId, (session) => editForm(session, edit)),
    editFormWithUndo: (localId, edit) =>
      registry.runAction(localId, (session) =>
        editFormWithUndo(session, edit, () => registry.scheduleFlush(localId)),
      ),
    saveImage: (localId, base64) => saveImage(context, localId, base64),
    loadImage: (localUri) => loadImage(context, localUri),

    syncNow: (localId) => registry.syncNow(localId),
    retryOp: (localId, opId) => runAndFlush(localId, (session) => retryOp(session, opId)),
    discardOp: (localId, opId) => runAndFlush(localId, (session) => discardOp(session, opId)),
    reapplyEdits: (localId, reviewedForm) =>
      runAndFlush(localId, (session) => reapplyEdits(session, reviewedForm)),
    async discardEdits(localId) {
      await runAndFlush(localId, discardEdits);
      void registry.tryRefresh(localId);
    },
    saveAsNewForm: (localId) =>
      registry.runAction(localId, (session) => saveAsNewForm(context, session)),

    stop: () => registry.stopAllForms(),
  };
}
