export const FORM_MIME_TYPE = 'application/vnd.google-apps.form';

export const FORMS_QUERY = `mimeType='${FORM_MIME_TYPE}' and trashed=false`;

function quoteLiteral(text: string): string {
  return `'${text.replace(/['\\]/g, '\\$&')}'`;
}

export function buildSearchQuery(search = ''): string {
  const term = search.replace(/\s+/g, ' ');
  if (!term) {
    return FORMS_QUERY;
  }
  // A phone keyboard types a typographic apostrophe and a desktop one a straight apostrophe.
  const spellings = new Set([term.replaceAll('’', "'"), term.replaceAll("'", '’')]);
  const clauses = [...spellings].map((spelling) => `name contains ${quoteLiteral(spelling)}`);
  return `${FORMS_QUERY} and (${clauses.join(' or ')})`;
}
