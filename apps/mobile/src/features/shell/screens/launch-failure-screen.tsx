import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/button';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { ThemeRoot } from '../../../shared/theme/theme-context';
import { DeleteAllSheet } from '../../settings/components/delete-all-sheet';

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
      <ThemeRoot>
        <ScrollView className="bg-background" contentContainerStyle={{ flexGrow: 1, padding: 20 }}>
          <ScreenMessage
            icon={HardDrive}
            tone="danger"
            title={t('shell.launchFailedTitle')}
            body={t('shell.launchFailedBody')}
          >
            <Button label={t('common.retry')} onPress={onRetry} />
            <Button variant="link" label={t('settings.deleteAll')} onPress={() => setIsConfirming(true)} />
          </ScreenMessage>
        </ScrollView>
        {isConfirming ? <DeleteAllSheet onDelete={onErase} onClose={() => setIsConfirming(false)} /> : null}
      </ThemeRoot>
    </SafeAreaProvider>
  );
}
