import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../shared/runtime/runtime-context';

export function useBiometricPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { device } = useRuntime();
  return () => device.biometrics.authenticate(t('pin.biometricPrompt'), t('pin.usePin'));
}
