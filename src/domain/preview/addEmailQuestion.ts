import type { Form } from '../forms/types';
import { getEditableSettings } from '../ops/formContent';

/** Google's ids are hexadecimal, so this one collides with none. */
export const EMAIL_QUESTION_ID = 'email';

/** A form that collects typed e-mail addresses asks for one first, but has no item for it. */
export function addEmailQuestion(form: Form, title: string): Form {
  if (getEditableSettings(form).emailCollectionType !== 'RESPONDER_INPUT') {
    return form;
  }
  const question = { questionId: EMAIL_QUESTION_ID, required: true, textQuestion: {} };
  return {
    ...form,
    items: [{ itemId: EMAIL_QUESTION_ID, title, questionItem: { question } }, ...form.items],
  };
}
