import { useTranslation } from 'react-i18next';
import type { Catalogue } from './catalogues';

type MonthKey = keyof Catalogue['dates']['months'];

interface DateFormat {
  /** `dob` is `YYYY-MM-DD` or `YYYY`. It is a calendar date, so no time zone applies. */
  formatBirthDate: (dob: string) => string;
  formatDate: (time: Date | string) => string;
  formatDateTime: (time: Date | string) => string;
}

/** Month names come from the catalogues, because older phones lack locale data for several languages. */
export function useDateFormat(): DateFormat {
  const { t } = useTranslation();

  function formatCalendarDate(year: number, month: number, day: number): string {
    return t('dates.date', { year, day, month: t(`dates.months.${String(month) as MonthKey}`) });
  }

  function formatBirthDate(dob: string): string {
    const [year, month, day] = dob.split('-').map(Number);
    return year && month && day ? formatCalendarDate(year, month, day) : dob;
  }

  function formatDate(time: Date | string): string {
    const date = new Date(time);
    return formatCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
  }

  function formatRelativeDate(date: Date): string {
    const today = new Date();
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return t('dates.today');
    if (date.toDateString() === yesterday.toDateString()) return t('dates.yesterday');
    return formatDate(date);
  }

  function formatDateTime(time: Date | string): string {
    const date = new Date(time);
    const clockTime = `${date.getHours() % 12 || 12}:${String(date.getMinutes()).padStart(2, '0')}`;
    return t('dates.dateTime', {
      date: formatRelativeDate(date),
      time: t(date.getHours() < 12 ? 'dates.timeAm' : 'dates.timePm', { time: clockTime }),
    });
  }

  return { formatBirthDate, formatDate, formatDateTime };
}
