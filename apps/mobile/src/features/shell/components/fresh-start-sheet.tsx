import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { Sheet } from '../../../shared/components/sheet';
import { useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';

/** Explains why a reinstall or a restore left no profiles. */
export function FreshStartSheet(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const hasNotice = useStoredData((data) => data.settings.hasFreshStartNotice);
  const dismissal = useToastAction(() => store.updateSettings({ hasFreshStartNotice: false }));
  if (!hasNotice || dismissal.error) return null;
  return (
    <Sheet
      icon={Smartphone}
      title={t('shell.freshStartTitle')}
      body={t('shell.freshStartBody')}
      onClose={dismissal.run}
    >
      <Button label={t('common.continue')} onPress={dismissal.run} />
    </Sheet>
  );
}
