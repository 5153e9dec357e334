import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenMessage icon={Compass} title={t('shell.notFoundTitle')}>
        <Button variant="soft" label={t('shell.goHome')} onPress={() => router.dismissTo('/')} />
      </ScreenMessage>
    </Screen>
  );
}
