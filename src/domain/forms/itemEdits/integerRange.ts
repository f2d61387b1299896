/** Both bounds are inclusive. */
export interface IntegerRange {
  min: number;
  max: number;
}

export type ParsedInteger =
  { status: 'valid'; value: number } | { status: 'notInteger' | 'outOfRange' };

export function isIntegerInRange(value: number, { min, max }: IntegerRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function parseInteger(text: string, range: IntegerRange): ParsedInteger {
  // NFKC converts the full-width digits of East Asian keyboards.
  const digits = text.normalize('NFKC').trim();
  if (!/^[+-]?\d+$/.test(digits)) {
    return { status: 'notInteger' };
  }
  const value = Number(digits);
  return isIntegerInRange(value, range) ? { status: 'valid', value } : { status: 'outOfRange' };
}
