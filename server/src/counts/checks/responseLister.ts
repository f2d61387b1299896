import type { CallBudget } from '../budget/callBudget';
import type { CallPriority } from '../budget/quota';
import type { SessionForm } from '../formKey';
import type { FormsGateway, ResponseTimes } from '../formsGateway';
import type { TimerClock } from '../timerClock';

export interface ResponseListing {
  responses: ResponseTimes[];
  /** When the first page was requested: the listing holds every response submitted before then. */
  checkedAt: number;
}

export type ListResponses = (
  form: SessionForm,
  priority: CallPriority,
  signal?: AbortSignal,
) => Promise<ResponseListing>;

/** The returned function reads every page, each within `budget`. */
export function createResponseLister(
  gateway: FormsGateway,
  budget: CallBudget,
  clock: TimerClock,
): ListResponses {
  return async (form, priority, signal) => {
    const { userSub } = form;
    let checkedAt = 0;
    let page = await budget.runCall({ userSub, priority, signal }, () => {
      checkedAt = clock.now();
      return gateway.listResponseTimes(form);
    });
    const pages = [page];
    // A check that has started must not wait behind every queued alert-only form for each page.
    const nextPagePriority = priority === 'alert' ? 'live' : priority;
    while (page.nextPageToken) {
      const { nextPageToken } = page;
      page = await budget.runCall({ userSub, priority: nextPagePriority }, () =>
        gateway.listResponseTimes(form, nextPageToken),
      );
      pages.push(page);
    }
    // A submission during the check can shift a response onto two pages.
    const responsesById = new Map(
      pages
        .flatMap(({ responses }) => responses)
        .map((response) => [response.responseId, response]),
    );
    return { responses: [...responsesById.values()], checkedAt };
  };
}
