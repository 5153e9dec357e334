import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button';
import { ErrorNotice } from '../../../shared/components/notice';
import { ConfirmationSheet } from '../../../shared/components/sheet';
import { useAction } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { deleteProfiles } from '../../profiles/lib/delete-profiles';

export function ForgotPinButton(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const erasure = useAction(async () => {
    await deleteProfiles(runtime, runtime.store.getData().profiles);
    router.dismissTo('/identity');
  });
  return (
    <>
      <Button variant="link" label={t('pin.forgot')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <ConfirmationSheet
          icon={KeyRound}
          title={t('pin.forgotTitle')}
          body={t('pin.forgotBody')}
          confirmLabel={t('pin.forgotConfirm')}
          onConfirm={erasure.run}
          isPending={erasure.isPending}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={erasure.error} />
        </ConfirmationSheet>
      ) : null}
    </>
  );
}
