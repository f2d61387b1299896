export function getEditorUrl(formId: string): string {
  return `https://docs.google.com/forms/d/${encodeURIComponent(formId)}/edit`;
}

/** Opens one response in Google Forms, where it can be marked by hand. */
export function getResponseUrl(formId: string, responseId: string): string {
  return `${getEditorUrl(formId)}#response=${encodeURIComponent(responseId)}`;
}
