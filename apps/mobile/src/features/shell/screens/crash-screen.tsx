import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { FailureMessage } from '../components/failure-message';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FailureMessage icon={CircleAlert} title={t('shell.crashTitle')} body={t('shell.crashBody')}>
      <Button label={t('common.retry')} onPress={retry} />
    </FailureMessage>
  );
}
