import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/button';
import { DeleteAllSheet } from '../../settings/components/delete-all-sheet';
import { FailureMessage } from '../components/failure-message';

interface LaunchFailureScreenProps {
  onRetry: () => void;
  onErase: () => Promise<void>;
}

/** Renders outside the router and the runtime, because neither exists when the launch fails. */
export function LaunchFailureScreen({ onRetry, onErase }: LaunchFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <SafeAreaProvider>
      <FailureMessage
        icon={HardDrive}
        title={t('shell.launchFailedTitle')}
        body={t('shell.launchFailedBody')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
        <Button variant="link" label={t('settings.deleteAll')} onPress={() => setIsConfirming(true)} />
      </FailureMessage>
      {isConfirming ? <DeleteAllSheet onDelete={onErase} onClose={() => setIsConfirming(false)} /> : null}
    </SafeAreaProvider>
  );
}
