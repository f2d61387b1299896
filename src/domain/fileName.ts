const MAX_FILE_NAME_BYTES = 255;
const FALLBACK_TITLE = 'Form';

// Besides what Windows reserves: characters that break a file URI, and the bidirectional
// controls that can disguise an extension.
const RESERVED_CHARACTERS = /[<>:"/\\|?*%#[\]{}^`]+/g;
const INVISIBLE_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;
const UNPAIRED_SURROGATE = /^[\ud800-\udfff]$/;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d) ?\./i;

/** `title` followed by the ASCII `suffix`, as a name that iOS, Android and Windows all accept. */
export function buildFileName(title: string | undefined, suffix: string): string {
  const safeTitle = Array.from(title ?? '')
    .filter((codePoint) => !UNPAIRED_SURROGATE.test(codePoint))
    .join('')
    .replaceAll(': ', ' - ')
    .replace(RESERVED_CHARACTERS, '-')
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(/^[ .-]+/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1-');
  const prefix = truncateToBytes(safeTitle, MAX_FILE_NAME_BYTES - suffix.length);
  return `${prefix.replace(/[ .\u200d-]+$/, '') || FALLBACK_TITLE}${suffix}`;
}

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  let prefix = '';
  let byteCount = 0;
  for (const codePoint of text) {
    // iOS decomposes accented letters and Hangul in a file name, which makes them longer.
    byteCount += encoder.encode(codePoint.normalize('NFD')).length;
    if (byteCount > maxByteCount) {
      break;
    }
    prefix += codePoint;
  }
  return prefix;
}
