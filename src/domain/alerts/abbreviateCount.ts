/** At most four characters, for the status island and chip. It never rounds up. */
export function abbreviateCount(count: number): string {
  if (count >= 1_000_000) {
    return `${Math.floor(count / 1_000_000)}M`;
  }
  return count >= 10_000 ? `${Math.floor(count / 1_000)}k` : String(count);
}
