export function defineBackgroundPoll(_pollCounts: () => Promise<void>): void {}
