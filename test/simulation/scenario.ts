import assert from 'node:assert/strict';

import { type Clock, install as installClock } from '@sinonjs/fake-timers';
import fc from 'fast-check';

import { createSeededRandom } from '../../server/dev/fakeGoogle/seededRandom';
import { generateId } from '../../src/domain/forms/generateId';
import {
  BUILDER_EDITS,
  IMAGE_EDITS,
  pickBoolean,
  pickInteger,
  pickOne,
  UNDOABLE_EDITS,
} from './builderEdits';
import { listPictures, serializeContent } from './formFacts';
import { SimulatedEditor } from './SimulatedEditor';
import { SimulatedGoogle } from './SimulatedGoogle';
import { type Fault, FAULTS } from './SimulatedNetwork';

interface Action {
  weight: number;
  variants?: readonly string[];
  run: (editor: SimulatedEditor, variant: string, google: SimulatedGoogle) => unknown;
}

const MAX_DRAIN_ROUND_COUNT = 20;

const ACTIONS: Record<string, Action> = {
  edit: {
    weight: 36,
    variants: Object.keys(BUILDER_EDITS),
    run: (editor, name) => editor.editForm(BUILDER_EDITS[name]!),
  },
  editWithUndo: {
    weight: 10,
    variants: Object.keys(UNDOABLE_EDITS),
    async run(editor, name) {
      await editor.editFormWithUndo(UNDOABLE_EDITS[name]!);
      setTimeout(() => editor.confirmEdit(), pickInteger(1, 5_000));
    },
  },
  editImage: {
    weight: 3,
    variants: Object.keys(IMAGE_EDITS),
    run: (editor, name) =>
      editor.runUserAction(async () => {
        const sourceUri = await editor.forms.saveImage(editor.localId, generateId());
        await editor.forms.editForm(editor.localId, IMAGE_EDITS[name]!(sourceUri));
      }),
  },
  undo: { weight: 3, run: (editor) => editor.undoEdit() },
  reapply: { weight: 10, run: (editor) => editor.reapplyEdits() },
  discardEdits: {
    weight: 1,
    run: (editor) => editor.discardEdits(),
  },
  resolveFailedOp: {
    weight: 3,
    run: (editor) => editor.resolveFailedOp(pickOne(['retryOp', 'discardOp'])),
  },
  syncNow: { weight: 2, run: (editor) => void editor.forms.syncNow(editor.localId) },
  openInspector: {
    weight: 1,
    run: (editor) => setTimeout(editor.forms.holdRefreshes(editor.localId), 20_000),
  },
  restart: { weight: 3, run: (editor) => editor.restartApp() },
  setForeground: {
    weight: 2,
    run: (editor) => editor.connectionStore.setState({ isForeground: pickBoolean() }),
  },
  disconnect: { weight: 2, run: (editor) => editor.connectionStore.setState({ isOnline: false }) },
  reconnect: { weight: 6, run: reconnectEditor },
  failBatch: {
    weight: 10,
    variants: FAULTS,
    run: (editor, fault) => editor.network.batchFaults.push(fault as Fault),
  },
  failOtherCall: {
    weight: 2,
    variants: FAULTS,
    run: (editor, fault) => editor.network.otherFaults.push(fault as Fault),
  },
  failWrite: { weight: 2, run: (editor) => editor.failNextWrite() },
  expireRevisions: {
    weight: 2,
    run: (_editor, _variant, google) => google.model.expireRevisions(google.formId),
  },
  wait: {
    weight: 22,
    variants: ['300', '1000', '3000', '20000'],
    run: (editor, delayMs) => editor.clock.tickAsync(Number(delayMs)),
  },
};

const stepArbitrary = fc.oneof(
  ...Object.entries(ACTIONS).map(([actionName, { weight, variants = [''] }]) => ({
    weight,
    arbitrary: fc.tuple(fc.nat(1), fc.constant(actionName), fc.constantFrom(...variants), fc.nat()),
  })),
);

const scenarioArbitrary = fc.record({
  modifiedTimeLagMs: fc.constantFrom(0, 180_000),
  /** Each step is [editor index, action, variant, seed]. Shrinking only removes steps. */
  steps: fc.array(fc.noShrink(fc.noBias(stepArbitrary)), { maxLength: 120, size: 'max' }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Rejects with the shortest failing scenario that it finds. */
export function runSimulation(seed: number, runCount: number) {
  const property = fc.asyncProperty(scenarioArbitrary, runScenario);
  return fc.assert(property, { seed, numRuns: runCount, includeErrorInReport: true });
}

async function runScenario({ modifiedTimeLagMs, steps }: Scenario) {
  const originalRandom = Math.random;
  Math.random = createSeededRandom('install');
  const clock = installClock({
    now: Date.UTC(2027, 0, 1),
    toFake: ['setTimeout', 'clearTimeout', 'Date'],
  });
  const google = new SimulatedGoogle();
  google.modifiedTimeLagMs = modifiedTimeLagMs;
  const editors = [new SimulatedEditor(google, clock), new SimulatedEditor(google, clock)];
  try {
    for (const editor of editors) {
      await editor.installApp();
    }
    for (const [editorIndex, actionName, variant, seed] of steps) {
      Math.random = createSeededRandom(String(seed));
      await ACTIONS[actionName]!.run(editors[editorIndex]!, variant, google);
      await clock.tickAsync(0);
      assert.ifError(google.violations[0]);
    }
    await drainQueues(editors, clock);
    assert.ifError(google.violations[0]);
    for (const editor of editors) {
      await checkFinalState(editor, google);
    }
  } finally {
    Math.random = originalRandom;
    clock.uninstall();
    serializeContent.cache.clear();
    editors.forEach((editor) => editor.connection.close());
  }
}

function reconnectEditor(editor: SimulatedEditor) {
  editor.connectionStore.setState({ isOnline: true, isSessionExpired: false });
}

/** With no further faults, the users reapply each conflict and retry each failed edit. */
async function drainQueues(editors: SimulatedEditor[], clock: Clock) {
  editors.forEach((editor) => editor.clearFaults());
  await clock.runAllAsync();
  editors.forEach(reconnectEditor);
  for (let round = 0; round < MAX_DRAIN_ROUND_COUNT; round++) {
    await clock.runAllAsync();
    for (const editor of editors.filter(({ state }) => state.syncState !== 'synced')) {
      await editor.reapplyEdits();
      await editor.resolveFailedOp('retryOp');
      if (editor.state.syncErrorCode !== null) {
        void editor.forms.syncNow(editor.localId);
      }
    }
  }
}

async function checkFinalState(editor: SimulatedEditor, google: SimulatedGoogle) {
  assert(editor.state.syncState === 'synced', `the queue did not drain: ${editor.state.syncState}`);
  await editor.runUserAction(() => editor.forms.refreshForm(editor.localId));
  const remoteForm = google.getForm(google.formId);
  assert.equal(serializeContent(editor.state.form), serializeContent(remoteForm));
  assert.deepEqual(listPictures(editor.state.form), listPictures(remoteForm));
  const images = await editor.connection.getAllAsync(
    'SELECT 1 FROM pending_images WHERE was_referenced',
    [],
  );
  assert.equal(images.length, 0, 'image bytes remain after the sync');
}
