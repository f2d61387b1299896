import { createFormsHarness } from '../../support/formsHarness';

/** A harness on fake timers, so that nothing flushes until the test asks or advances the clock. */
export function setUpHarness() {
  jest.useFakeTimers();
  return createFormsHarness();
}

/** Lets background work finish without advancing the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
