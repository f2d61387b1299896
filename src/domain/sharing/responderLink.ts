import type { Form } from '../forms/types';
import { type AnswerDefaults, listPrefillParameters } from './answerDefaults';

export interface ResponderLink {
  url: string;
  prefillCount: number;
}

/** Returns `null` until the form exists at Google. */
export function buildResponderLink(form: Form, defaults: AnswerDefaults): ResponderLink | null {
  const { responderUri } = form;
  if (!responderUri) {
    return null;
  }
  const parameters = listPrefillParameters(form, defaults);
  const separator = responderUri.includes('?') ? '&' : '?';
  return {
    url: parameters.length > 0 ? responderUri + separator + parameters.join('&') : responderUri,
    prefillCount: parameters.length,
  };
}
