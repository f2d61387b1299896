import { noop } from 'es-toolkit';

import type { PushChannel, PushEvent } from '../../../src/services/alerts/pushChannel';

export type ScriptedEvent = Pick<PushEvent, 'formId' | 'newCount' | 'total'>;

/** A `PushChannel` with no server: each poll emits the next event whose form is registered. */
export function createScriptedPushChannel(script: readonly ScriptedEvent[]): PushChannel {
  const remainingEvents = [...script];
  const registeredFormIds = new Set<string>();
  const totals = new Map<string, number>();
  let eventListener: ((event: PushEvent) => Promise<void>) | undefined;

  async function emitEvent(event: ScriptedEvent): Promise<void> {
    totals.set(event.formId, event.total);
    await eventListener?.({ ...event, checkedAt: Date.now() });
  }

  return {
    async register(formId) {
      registeredFormIds.add(formId);
      await emitEvent({ formId, newCount: 0, total: totals.get(formId) ?? 0 });
    },
    async unregister(formId) {
      registeredFormIds.delete(formId);
    },
    onEvent(listener) {
      eventListener = listener;
    },
    onCheckStatus: noop,
    listRegisteredFormIds: () => [...registeredFormIds],
    needsPoll: () => registeredFormIds.size > 0,
    async poll() {
      const event = remainingEvents.find(({ formId }) => registeredFormIds.has(formId));
      if (event) {
        remainingEvents.splice(remainingEvents.indexOf(event), 1);
        await emitEvent(event);
      }
    },
  };
}
