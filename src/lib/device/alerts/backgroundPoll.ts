import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'poll-response-counts';
// The shortest interval that Android allows. Both systems treat it as a lower bound.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The task manager logs a rejection of `pollCounts` and finishes the task. */
export function defineBackgroundPoll(pollCounts: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    await pollCounts();
    return BackgroundTaskResult.Success;
  });
}

export function setBackgroundPollEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK_NAME);
}
