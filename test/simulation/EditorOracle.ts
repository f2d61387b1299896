import assert from 'node:assert/strict';

import type { ConflictSummary } from '../../src/domain/changes/summarizeConflict';
import type { Form } from '../../src/domain/forms/types';
import type { BatchUpdate } from '../../src/lib/api/formsApi';
import type { FormState } from '../../src/services/forms/types';
import { FakeFormsServer } from '../support/fakeFormsApi';
import { checkConflictSheet } from './checkConflictSheet';
import { checkReapply } from './checkReapply';
import { listFacts, listPictures, serializeContent } from './formFacts';

/** Every version that Google held, oldest first. */
export type History = { author: EditorOracle | null; content: string; revisionIds: string[] }[];

/** Checks one editor from outside: it sees only what the screen shows and what Google commits. */
export class EditorOracle {
  private readonly history: History;
  private readonly seenContents = new Set<string>();
  private readonly seenPictures = new Set<string>();
  private readonly editedPaths = new Set<string>();
  private readonly sentPathsByBaseContent = new Map<string, Set<string>>();
  private readonly commitsByBaseIndex = new Map<number, Form>();
  private hasRejectedBatch = false;
  private hasDiscardedEdits = false;
  private state: FormState | null = null;
  /** While `false`, any change of the state was made by the engine on its own. */
  isUserActing = false;

  constructor(history: History) {
    this.history = history;
  }

  observeState(state: FormState) {
    const previousState = this.state ?? state;
    if (state.form !== this.state?.form) {
      this.markSeen(state.form);
      this.checkDisplayChange(previousState, state);
    }
    this.state = state;

    if (state.pendingOps.length === 0 && previousState.pendingOps.length > 0) {
      const content = serializeContent(state.form);
      assert(
        this.history.some((version) => version.content === content),
        'the queue is empty, but Google never held the displayed form',
      );
    }
    if (state.remoteForm && !previousState.remoteForm) {
      this.checkConflictIsReal(state);
    }
  }

  observeBatchSent(body: BatchUpdate) {
    const baseContent = serializeContent(this.state!.baseForm);
    this.sentPathsByBaseContent.set(baseContent, new Set(this.editedPaths));
    // The co-editor may make the very edits of a partial batch, whose result was never displayed.
    if (this.hasRejectedBatch) {
      const server = new FakeFormsServer();
      const { formId, revisionId } = server.getForm(server.importForm(this.state!.baseForm));
      const { form } = server.batchUpdate(formId, { ...body, requiredRevisionId: revisionId });
      this.seenContents.add(serializeContent(form));
    }
  }

  observeDiscard() {
    this.hasDiscardedEdits = true;
  }

  observeRejection() {
    this.hasRejectedBatch = true;
  }

  observeCommit(formBefore: Form, formAfter: Form, uploadCount: number) {
    assert(
      this.seenContents.has(serializeContent(formBefore)),
      'a batch was committed on top of a version that its editor had not seen',
    );
    const picturesAfter = listPictures(formAfter);
    assert(
      listPictures(formBefore).every(
        (picture) => picturesAfter.includes(picture) || this.seenPictures.has(picture),
      ),
      'a batch removed a picture that its editor had not seen',
    );
    const content = serializeContent(formAfter);
    // A queue with several uploads is sent in parts, whose results may never have been displayed.
    assert(
      uploadCount > 0 || this.seenContents.has(content),
      'a batch produced a form that its editor never displayed',
    );
    this.commitsByBaseIndex.set(this.history.length - 1, formAfter);
    this.history.push({ author: this, content, revisionIds: [formAfter.revisionId] });
    this.markSeen(formAfter);
  }

  /** Call when Reapply is pressed. Call the result with the state directly after it succeeds. */
  observeReapply({ baseForm, form, remoteForm }: FormState, summary: ConflictSummary) {
    const ambiguousPaths = this.sentPathsByBaseContent.get(serializeContent(baseForm)) ?? new Set();
    const unacknowledgedForm = this.hasDiscardedEdits
      ? null
      : this.commitsByBaseIndex.get(this.getHistoryIndex(baseForm));
    this.markSeen(remoteForm!);
    return (state: FormState, droppedOpCount: number) => {
      // Otherwise the conflict ended by itself, because the co-editor reverted the change.
      if (hasSameContent(state.baseForm, remoteForm!)) {
        const reapply = {
          base: listFacts(baseForm),
          ancestor: listFacts(unacknowledgedForm ?? baseForm),
          local: listFacts(form),
          remote: listFacts(remoteForm!),
          result: listFacts(state.form),
          ambiguousPaths,
          droppedOpCount,
        };
        checkReapply(reapply);
        checkConflictSheet(summary, reapply);
      }
    };
  }

  private checkDisplayChange(previousState: FormState, state: FormState) {
    if (this.isUserActing) {
      const [oldFacts, newFacts] = [listFacts(previousState.form), listFacts(state.form)];
      [...oldFacts.keys(), ...newFacts.keys()]
        .filter((path) => oldFacts.get(path) !== newFacts.get(path))
        .forEach((path) => this.editedPaths.add(path));
    } else if (previousState.pendingOps.length > 0) {
      assert.equal(
        serializeContent(state.form),
        serializeContent(previousState.form),
        'a form with pending edits changed with no user action',
      );
    }
  }

  private checkConflictIsReal({ baseForm, pendingOps }: FormState) {
    const baseIndex = this.getHistoryIndex(baseForm);
    const hasRemoteCommit = this.history.slice(baseIndex + 1).some(({ author }) => author !== this);
    const hasImageOverwrite = pendingOps.some(
      ({ op }) =>
        (op.type === 'deleteItem' && op.item.imageItem) ||
        (op.type === 'updateItem' && op.newItem.imageItem?.image.sourceUri),
    );
    // A discarded batch that commits anyway is a change that its editor has to review.
    assert(
      hasRemoteCommit || hasImageOverwrite || this.hasDiscardedEdits,
      'conflict with no commit by the co-editor',
    );
  }

  private getHistoryIndex({ revisionId }: Form) {
    return this.history.findIndex(({ revisionIds }) => revisionIds.includes(revisionId));
  }

  private markSeen(form: Form) {
    this.seenContents.add(serializeContent(form));
    listPictures(form).forEach((picture) => this.seenPictures.add(picture));
  }
}

function hasSameContent(left: Form, right: Form) {
  return left === right || serializeContent(left) === serializeContent(right);
}
