const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** The trimmed, non-empty lines of pasted text. */
export function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK)
    .map((line) => line.replace(/\t+/g, ' ').trim())
    .filter((line) => line !== '');
}

/** For titles and options, in which Google refuses line breaks. */
export function normalizeLine(text: string): string {
  return splitLines(text).join(' ');
}

/** For descriptions, which keep their inner line breaks. */
export function normalizeParagraph(text: string): string {
  return text.split(LINE_BREAK).join('\n').trim();
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Matches text that contains every word of `query`, ignoring case, accents and quote style. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/);
  return (text) => {
    const normalizedText = normalizeForSearch(text);
    return words.every((word) => normalizedText.includes(word));
  };
}

function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}
