import { memoize } from 'es-toolkit';

import type { Form } from '../../src/domain/forms/types';

// The oracle's view of a form. It uses no function of the engine.

/** Maps the path of each non-default leaf to its value. List entries are keyed by id or label. */
export type Facts = Map<string, unknown>;

const IGNORED_FIELDS = ['contentUri', 'sourceUri', 'properties', 'documentTitle'];
export const KEYED_LISTS = ['items', 'options', 'questions'];

export function listFacts({ info, settings, items }: Form): Facts {
  const facts: Facts = new Map();
  collectFacts({ info, settings, items }, '', facts);
  return facts;
}

/** Equal for two forms exactly if a user would see the same content, pictures aside. */
export const serializeContent = memoize((form: Form) =>
  Array.from(listFacts(form), ([path, value]) => `${path}=${value}`)
    .sort()
    .join('\n'),
);

/** The ids of the pictures that Google holds, without the URLs' expiry parameters. */
export function listPictures(form: Form) {
  return form.items.flatMap((item) => item.imageItem?.image.contentUri?.split('?')[0] ?? []);
}

function collectFacts(message: object, parentPath: string, facts: Facts) {
  for (const [name, value] of Object.entries(message)) {
    const path = `${parentPath}/${name}`;
    if (!value || value === 'DO_NOT_COLLECT' || IGNORED_FIELDS.includes(name)) {
      continue;
    }
    if (name.endsWith('Question')) {
      facts.set(`${parentPath}/kind`, name);
    }
    if (KEYED_LISTS.includes(name)) {
      collectListFacts(value, path, facts);
    } else if (typeof value === 'object') {
      collectFacts(value, path, facts);
    } else {
      facts.set(path, value);
    }
  }
}

function collectListFacts(entries: Record<string, unknown>[], path: string, facts: Facts) {
  const keys = entries.map((entry) => entry.itemId ?? entry.questionId ?? entry.value ?? 'other');
  facts.set(`${path}/order`, keys.join());
  entries.forEach((entry, index) => {
    facts.set(`${path}/${keys[index]}/exists`, true);
    collectFacts(entry, `${path}/${keys[index]}`, facts);
  });
}
