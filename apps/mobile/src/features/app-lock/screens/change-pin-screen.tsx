import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DismissTo } from '../../../shared/components/dismiss-to';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { goBack } from '../../../shared/lib/navigation';
import { usePinState, useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast } from '../../../shared/runtime/use-toast';
import { PinCreation } from '../components/pin-creation';
import { useCaptureBlocking } from '../lib/use-capture-blocking';
import { PinScreen } from './pin-screen';

/** Asks for the current PIN even when the app is unlocked, and again after an auto-lock. */
export function ChangePinScreen(): ReactElement {
  const { t } = useTranslation();
  const { pinStore } = useRuntime();
  const { showSuccess } = useToast();
  const { record, isUnlocked } = usePinState((pinState) => pinState);
  const [isVerified, setIsVerified] = useState(false);
  useCaptureBlocking();

  async function savePin(pin: string): Promise<void> {
    await pinStore.setPin(pin);
    showSuccess(t('pin.changed'));
    goBack();
  }

  if (!record) return <DismissTo href="/identity" />;
  if (!isVerified || !isUnlocked)
    return <PinScreen title={t('pin.enterCurrent')} onVerified={() => setIsVerified(true)} />;
  return (
    <Screen header={<Header title={t('pin.change')} />}>
      <PinCreation onCreate={savePin} />
    </Screen>
  );
}
