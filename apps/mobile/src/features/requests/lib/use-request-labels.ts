import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import type { ServiceRequest } from '../../../shared/storage/records';

export function useRequestLabels({ type, lastCheckedAt, submittedAt }: ServiceRequest): {
  title: string;
  timeText: string;
} {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return {
    // A request entered by hand can be of a type that this release does not offer.
    title: t([`services.titles.${type}`, 'home.requestStatus']),
    timeText: t('requests.checked', { time: formatDateTime(lastCheckedAt ?? submittedAt) }),
  };
}
