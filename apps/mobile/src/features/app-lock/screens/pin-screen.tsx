import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Countdown } from '../../../shared/components/countdown';
import { Header } from '../../../shared/components/header';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage } from '../../../shared/components/screen-message';
import { useIsBefore } from '../../../shared/lib/use-clock';
import { usePinState, useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import { getRemainingAttemptCount, isPinExhausted } from '../../../shared/storage/pin-store';
import { ForgotPinButton } from '../components/forgot-pin-button';
import { PinEntry } from '../components/pin-entry';
import { useBiometricPrompt } from '../lib/use-biometric-prompt';

interface PinScreenProps {
  title: string;
  isBiometricUnlockAllowed?: boolean;
  onVerified?: () => Promise<void> | void;
}

/** Verifies the stored PIN and shows its lockout. */
export function PinScreen({
  title,
  isBiometricUnlockAllowed = false,
  onVerified,
}: PinScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const { pinStore } = useRuntime();
  const record = usePinState((pinState) => pinState.record);
  const isExhausted = record !== undefined && isPinExhausted(record);
  const isLockedOut = useIsBefore(record?.lockedUntil ?? 0) || isExhausted;
  const canUseBiometrics =
    isBiometricUnlockAllowed && Boolean(record?.isBiometricUnlockEnabled) && !isLockedOut;

  const promptBiometrics = useBiometricPrompt();
  const biometricUnlock = useToastAction(async () => {
    if (await promptBiometrics()) pinStore.unlock();
  });
  const startBiometricUnlock = useEffectEvent(biometricUnlock.run);
  useEffect(() => {
    if (canUseBiometrics) startBiometricUnlock();
  }, [canUseBiometrics]);

  async function submitPin(pin: string): Promise<boolean> {
    const isCorrect = await pinStore.verifyPin(pin);
    if (isCorrect) await onVerified?.();
    return isCorrect;
  }

  if (!record) return null;
  return (
    <Screen header={<Header />}>
      {isLockedOut ? (
        <ScreenMessage
          icon={Hourglass}
          tone="danger"
          title={t('pin.lockedTitle')}
          body={t(isExhausted ? 'pin.exhaustedBody' : 'pin.lockedBody')}
        >
          {isExhausted ? null : <Countdown deadlineMs={record.lockedUntil} color="danger" />}
          <ForgotPinButton />
        </ScreenMessage>
      ) : (
        <PinEntry
          title={title}
          error={
            record.failedPinCount > 0
              ? t('pin.wrong', { attemptCount: getRemainingAttemptCount(record) })
              : undefined
          }
          onSubmit={submitPin}
          onBiometricUnlock={canUseBiometrics ? biometricUnlock.run : undefined}
        >
          <ForgotPinButton />
        </PinEntry>
      )}
    </Screen>
  );
}
