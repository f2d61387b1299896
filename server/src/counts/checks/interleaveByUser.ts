import type { FormKey } from '../formKey';

/**
 * Spreads each user's forms evenly over the list. A run of one user's forms would advance at that
 * user's quota, and other forms would have a second check before the run had its first.
 */
export function interleaveByUser(formKeys: readonly FormKey[]): FormKey[] {
  const keysByUserSub = new Map<string, FormKey[]>();
  for (const key of formKeys) {
    const userKeys = keysByUserSub.get(key.userSub) ?? [];
    userKeys.push(key);
    keysByUserSub.set(key.userSub, userKeys);
  }
  return [...keysByUserSub.values()]
    .flatMap((userKeys) =>
      userKeys.map((key, index) => ({ key, rank: (index + 1) / userKeys.length })),
    )
    .sort((left, right) => left.rank - right.rank)
    .map(({ key }) => key);
}
