import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../shared/api/api-types';
import { Chip } from '../../../shared/components/chip';
import type { Tone } from '../../../shared/theme/colors';

const STATUS_TONES: Record<Schemas['RequestStatus'], Tone> = {
  submitted: 'primary',
  inProcess: 'warning',
  completed: 'success',
  rejected: 'danger',
};

export function StatusChip({ status }: { status: Schemas['RequestStatus'] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      label={t([`requests.statuses.${status}`, 'requests.statuses.inProcess'])}
      tone={STATUS_TONES[status] ?? 'muted'}
    />
  );
}
