import { useTranslation } from 'react-i18next';
import type { Action } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast, useRetryableAction } from '../../../shared/runtime/use-toast';
import type { Profile } from '../../../shared/storage/records';
import { refreshProfile } from './refresh-profile';

export function useProfileRefresh(profile: Profile): Action<[]> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  return useRetryableAction(async () => {
    await refreshProfile(runtime, profile);
    showSuccess(t('profiles.refreshed'));
  });
}
