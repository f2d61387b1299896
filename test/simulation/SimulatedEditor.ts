import type { Clock } from '@sinonjs/fake-timers';

import { type Database, openDatabase } from '../../src/db/database';
import { summarizeConflict } from '../../src/domain/changes/summarizeConflict';
import type { FormEdit } from '../../src/domain/ops/types';
import { createConnectionStore } from '../../src/services/connectionStore';
import { createFormsService } from '../../src/services/forms/formsService';
import type { FormsService, UndoableEdit } from '../../src/services/forms/types';
import { createFakeFormsApi } from '../support/fakeFormsApi';
import { createTestConnection } from '../support/testDatabase';
import { EditorOracle } from './EditorOracle';
import type { SimulatedGoogle } from './SimulatedGoogle';
import { SimulatedNetwork } from './SimulatedNetwork';

/** Any other error is a violation, including every 400 that the fake Google answers by itself. */
const EXPECTED_ERROR_PATTERN = /injected|rolled back|is offline|is expired|keeps changing/;

/** One device: the real forms service on its own SQLite database, and the user who holds it. */
export class SimulatedEditor {
  readonly connection = createTestConnection();
  readonly connectionStore = createConnectionStore();
  readonly network: SimulatedNetwork;
  forms!: FormsService;
  localId = '';
  private readonly google: SimulatedGoogle;
  readonly clock: Clock;
  private readonly oracle: EditorOracle;
  private database!: Database;
  private undoableEdit: UndoableEdit | null = null;
  private shouldFailNextCommit = false;
  private unsubscribe = () => {};

  constructor(google: SimulatedGoogle, clock: Clock) {
    this.clock = clock;
    this.google = google;
    this.oracle = new EditorOracle(google.history);
    this.network = new SimulatedNetwork(google, this.oracle, this.connectionStore);
  }

  get state() {
    return this.forms.getFormStore(this.localId).getState();
  }

  async installApp() {
    this.database = await openDatabase({
      ...this.connection,
      withTransactionAsync: (callback) =>
        this.connection.withTransactionAsync(() =>
          callback().then(() => this.injectWriteFailure()),
        ),
    });
    await this.startService();
    this.localId = await this.forms.addDriveFile(this.google.getDriveFile(this.google.formId));
    await advanceClockUntil(this.clock, this.forms.refreshForm(this.localId));
    await this.openForm();
  }

  async restartApp() {
    this.unsubscribe();
    this.forms.stop();
    this.undoableEdit = null;
    this.shouldFailNextCommit = false;
    await this.startService();
    await this.openForm();
  }

  failNextWrite() {
    this.shouldFailNextCommit = true;
  }

  clearFaults() {
    this.shouldFailNextCommit = false;
    this.network.batchFaults.length = 0;
    this.network.otherFaults.length = 0;
  }

  editForm(edit: FormEdit) {
    return this.runUserAction(() => this.forms.editForm(this.localId, edit));
  }

  async editFormWithUndo(edit: FormEdit) {
    this.confirmEdit();
    await this.runUserAction(async () => {
      this.undoableEdit = await this.forms.editFormWithUndo(this.localId, edit);
    });
  }

  confirmEdit() {
    const { isUserActing } = this.oracle;
    this.oracle.isUserActing = true;
    this.undoableEdit?.confirmEdit();
    this.oracle.isUserActing = isUserActing;
  }

  undoEdit() {
    return this.runUserAction(async () => this.undoableEdit?.undoEdit());
  }

  async reapplyEdits() {
    const { remoteForm } = this.state;
    if (!remoteForm) {
      return;
    }
    const summary = summarizeConflict(this.state, remoteForm);
    const checkResult = this.oracle.observeReapply(this.state, summary);
    await this.runUserAction(async () => {
      const result = await this.forms.reapplyEdits(this.localId, remoteForm);
      if (result.status === 'reapplied') {
        checkResult(this.state, result.droppedOpCount);
      }
    });
  }

  discardEdits() {
    this.oracle.observeDiscard();
    return this.runUserAction(() => this.forms.discardEdits(this.localId));
  }

  async resolveFailedOp(choice: 'retryOp' | 'discardOp') {
    const failedOp = this.state.pendingOps.find(({ state }) => state === 'failed');
    if (failedOp) {
      if (choice === 'discardOp') {
        this.oracle.observeDiscard();
      }
      await this.runUserAction(() => this.forms[choice](this.localId, failedOp.opId));
    }
  }

  async runUserAction(action: () => Promise<unknown>) {
    this.oracle.isUserActing = true;
    await advanceClockUntil(
      this.clock,
      action().catch((error) => this.reportError(error)),
    );
    this.oracle.isUserActing = false;
  }

  private async startService() {
    const formsApi = createFakeFormsApi(this.google, (method, execute) =>
      this.network.sendCall(method, execute),
    );
    this.forms = await createFormsService({
      accountSub: 'account',
      database: this.database,
      connectionStore: this.connectionStore,
      diagnostics: { reportFailure: (_area, error) => this.reportError(error) },
      formsApi: {
        ...formsApi,
        batchUpdate: (formId, body) => {
          this.google.runCheck(() => this.oracle.observeBatchSent(body));
          return formsApi.batchUpdate(formId, body);
        },
      },
    });
  }

  private async openForm() {
    this.oracle.observeState(await this.forms.loadForm(this.localId));
    this.unsubscribe = this.forms
      .getFormStore(this.localId)
      .subscribe((state) => this.google.runCheck(() => this.oracle.observeState(state)));
    this.forms.openForm(this.localId);
  }

  private injectWriteFailure() {
    if (this.shouldFailNextCommit) {
      this.shouldFailNextCommit = false;
      throw new Error('injected');
    }
  }

  private reportError(error: unknown) {
    if (!EXPECTED_ERROR_PATTERN.test(String(error))) {
      this.google.violations.push(error);
    }
  }
}

async function advanceClockUntil(clock: Clock, promise: Promise<unknown>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await clock.tickAsync(0);
  while (!isSettled) {
    if (clock.countTimers() === 0) {
      throw new Error('deadlock: an action is unsettled and no timer is pending');
    }
    await clock.nextAsync();
  }
  await promise;
}
