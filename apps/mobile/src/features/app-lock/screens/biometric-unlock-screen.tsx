import { useQuery } from '@tanstack/react-query';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/components/header';
import { IconBadge } from '../../../shared/components/icon';
import { Hint, Notice } from '../../../shared/components/notice';
import { Row, SwitchRow } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';
import { usePinState, useRuntime, useSession } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import { useBiometricPrompt } from '../lib/use-biometric-prompt';

export function BiometricUnlockScreen(): ReactElement {
  const { t } = useTranslation();
  const { device, pinStore } = useRuntime();
  const promptBiometrics = useBiometricPrompt();
  const isEnabled = usePinState(({ record }) => record?.isBiometricUnlockEnabled ?? false);
  // The check repeats on resume, after a visit to the phone's settings.
  const availability = useQuery({
    queryKey: ['biometrics'],
    queryFn: device.biometrics.isAvailable,
    enabled: useSession((session) => session.isInForeground),
  });
  const change = useToastAction(async (shouldEnable: boolean) => {
    if (!shouldEnable || (await promptBiometrics())) await pinStore.setBiometricUnlockEnabled(shouldEnable);
  });

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <IconBadge icon={FingerprintPattern} />
      {availability.data === false && !isEnabled ? (
        <>
          <Row title={t('pin.biometricTitle')} meta={t('settings.off')} />
          <Notice tone="primary" message={t('pin.biometricUnavailable')} />
        </>
      ) : (
        <SwitchRow title={t('pin.biometricTitle')} isOn={isEnabled} onChange={change.run} />
      )}
      <Hint message={t('pin.biometricBody')} />
    </Screen>
  );
}
