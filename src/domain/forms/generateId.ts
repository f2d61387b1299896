const ID_COUNT = 0x80000000;

/** An item or question id in the range that Google accepts: 8 hex digits, up to `7fffffff`. */
export function generateId(): string {
  return Math.floor(Math.random() * ID_COUNT)
    .toString(16)
    .padStart(8, '0');
}
