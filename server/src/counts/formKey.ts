/** Counts belong to one account's view of a form. Two accounts never share a check. */
export interface FormKey {
  userSub: string;
  formId: string;
}

export interface UserSession {
  userSub: string;
  sessionId: string;
}

/** A form, and the session whose Google grant reads it. */
export type SessionForm = FormKey & UserSession;

export function serializeFormKey({ userSub, formId }: FormKey): string {
  return `${userSub}/${formId}`;
}
