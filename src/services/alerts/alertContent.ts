import { abbreviateCount } from '../../domain/alerts/abbreviateCount';
import { type FormCount, getStaleTime, isCountStale } from '../../domain/alerts/formCount';
import { i18n } from '../../i18n';
import { formatClockTime, formatNumber } from '../../i18n/format';
import type { LiveCountContent, ResponseAlert } from '../../lib/device/alerts/types';
import type { FormSummary } from '../forms/types';

type TitledForm = Pick<FormSummary, 'localId' | 'title'>;

// A Live Activity holds at most 4 KB of data.
const MAX_TITLE_LENGTH = 100;

export function buildAlert(form: TitledForm, newCount: number): ResponseAlert {
  return {
    localId: form.localId,
    title: getShortTitle(form),
    body: i18n.t('liveCount.newResponses', { count: newCount }),
  };
}

export function buildLiveCountContent(
  form: TitledForm,
  { total, checkedAt }: Pick<FormCount, 'total' | 'checkedAt'>,
  newCount: number,
): LiveCountContent {
  return {
    localId: form.localId,
    url: `formfold://forms/${form.localId}/responses`,
    title: getShortTitle(form),
    totalText: formatNumber(total),
    shortTotalText: abbreviateCount(total),
    caption: i18n.t('liveCount.lockScreen.caption', {
      count: total,
      time: formatClockTime(checkedAt),
    }),
    newCountText: newCount > 0 ? i18n.t('liveCount.lockScreen.newCount', { newCount }) : '',
    staleText: i18n.t('liveCount.lockScreen.stale'),
    isStale: isCountStale(checkedAt, Date.now()),
    staleAt: getStaleTime(checkedAt),
  };
}

function getShortTitle({ title }: TitledForm): string {
  return Array.from(title).slice(0, MAX_TITLE_LENGTH).join('') || i18n.t('common.untitledForm');
}
