/** `count` as a percentage of `answerCount`, rounded to one decimal. */
export function getPercent(count: number, answerCount: number): number {
  return answerCount === 0 ? 0 : Math.round((count * 1000) / answerCount) / 10;
}
