import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DismissTo } from '../../../shared/components/dismiss-to';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast } from '../../../shared/runtime/use-toast';
import { deleteProfiles } from '../../profiles/lib/delete-profiles';
import { useProfile } from '../../profiles/lib/profiles';
import { useCaptureBlocking } from '../lib/use-capture-blocking';
import { PinScreen } from './pin-screen';

/** Asks for the PIN even when the app is unlocked. */
export function DeleteProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const profile = useProfile(useLocalSearchParams<{ profileId: string }>().profileId);
  useCaptureBlocking();

  if (!profile) return <DismissTo href="/identity" />;
  return (
    <PinScreen
      title={t('pin.enterToDelete')}
      onVerified={async () => {
        await deleteProfiles(runtime, [profile]);
        showSuccess(t('profiles.deleted'));
      }}
    />
  );
}
