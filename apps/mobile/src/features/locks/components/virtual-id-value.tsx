import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyableValue } from '../../../shared/components/copyable-value';
import { groupCharacters } from '../../../shared/lib/format';

export function VirtualIdValue({ virtualId }: { virtualId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <CopyableValue
      label={t('fields.virtualId')}
      value={virtualId}
      displayValue={groupCharacters(virtualId)}
    />
  );
}
