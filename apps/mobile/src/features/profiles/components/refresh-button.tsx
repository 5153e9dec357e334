import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/button';
import type { Action } from '../../../shared/lib/use-action';

export function RefreshButton({ refresh }: { refresh: Action<[]> }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={RefreshCw}
      label={t('profiles.refresh')}
      onPress={refresh.run}
      isLoading={refresh.isPending}
    />
  );
}
