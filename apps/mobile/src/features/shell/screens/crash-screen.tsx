import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../../shared/components/button';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { ThemeRoot } from '../../../shared/theme/theme-context';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemeRoot>
      <ScrollView className="bg-background" contentContainerStyle={{ flexGrow: 1, padding: 20 }}>
        <ScreenMessage
          icon={CircleAlert}
          tone="danger"
          title={t('shell.crashTitle')}
          body={t('shell.crashBody')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </ScreenMessage>
      </ScrollView>
    </ThemeRoot>
  );
}
