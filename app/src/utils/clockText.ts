import { t } from 'i18next';
import moment from 'moment';

/** Local clock time. */
export const clockText = (time: number | string): string =>
  moment(time).format('HH:mm');

/** Local clock time, with the date when it is not today. */
export const datedClockText = (time: number, now: number): string =>
  moment(time).isSame(now, 'day')
    ? clockText(time)
    : moment(time).format(t('dateAndTime'));
