import type { Form } from '../../../src/domain/forms/types';
import { buildBatchRequests } from '../../../src/domain/ops/buildBatchRequests';
import { rebaseOps } from '../../../src/domain/ops/rebaseOps';
import type { FormEdit } from '../../../src/domain/ops/types';
import { applyEdit } from '../../support/applyEdit';
import { FakeFormsServer } from '../../support/fakeFormsApi';
import { buildOpQueue } from '../../support/formEdits';

/** Sends the rebased ops to the fake Google, which rejects any that are invalid. */
export function reapplyEdit(baseForm: Form, localEdit: FormEdit, remoteEdit: FormEdit) {
  const server = new FakeFormsServer();
  const remoteForm = server.getForm(server.importForm(applyEdit(baseForm, remoteEdit)));
  const queue = rebaseOps(buildOpQueue(baseForm, localEdit), remoteForm);
  const ops = queue.pendingOps.map(({ op }) => op);
  if (ops.length > 0) {
    server.editForm(remoteForm.formId, buildBatchRequests(remoteForm, ops));
  }
  const form = server.getForm(remoteForm.formId);
  const question = form.items[0]?.questionItem?.question;
  return { form, question, ops, droppedOpCount: queue.droppedOps.length };
}
