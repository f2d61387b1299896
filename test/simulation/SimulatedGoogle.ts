import type { BatchUpdate } from '../../src/lib/api/formsApi';
import { FakeFormsServer } from '../support/fakeFormsApi';
import {
  buildChoiceItem,
  buildGridItem,
  buildImageItem,
  buildQuestionItem,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../support/formBuilders';
import type { EditorOracle, History } from './EditorOracle';
import { serializeContent } from './formFacts';

const INITIAL_FORM = buildQuizForm({
  items: [
    buildChoiceItem({
      options: [
        { value: 'A', goToSectionId: buildSectionItem().itemId },
        { value: 'B', goToAction: 'NEXT_SECTION' },
      ],
      grading: { pointValue: 1, correctAnswers: { answers: [{ value: 'A' }] } },
    }),
    buildTextItem(),
    buildImageItem(),
    buildSectionItem(),
    buildGridItem(),
    buildSectionItem({ itemId: '00000001' }),
    buildQuestionItem({ scaleQuestion: { high: 5 } }),
  ],
});

/** One form at the fake Google, with its history and the invariant violations of this run. */
export class SimulatedGoogle extends FakeFormsServer {
  readonly formId = this.importForm(INITIAL_FORM);
  readonly history: History = [
    { author: null, content: serializeContent(INITIAL_FORM), revisionIds: [] },
  ];
  /** Collected, because the engine would catch an error thrown inside a call or a subscription. */
  readonly violations: unknown[] = [];
  /** The editor whose call is being executed. */
  caller: EditorOracle | null = null;

  runCheck(check: () => void) {
    try {
      check();
    } catch (error) {
      this.violations.push(error);
    }
  }

  override getForm(formId: string) {
    const form = super.getForm(formId);
    if (!this.history.some(({ revisionIds }) => revisionIds.includes(form.revisionId))) {
      this.history.at(-1)!.revisionIds.push(form.revisionId);
    }
    return form;
  }

  override batchUpdate(formId: string, body: BatchUpdate) {
    const formBefore = this.getForm(formId);
    const reply = super.batchUpdate(formId, body);
    // The reply's revision belongs to the version that `observeCommit` appends.
    this.history.at(-1)!.revisionIds.pop();
    this.runCheck(() =>
      this.caller!.observeCommit(formBefore, reply.form, body.images?.length ?? 0),
    );
    return reply;
  }
}
