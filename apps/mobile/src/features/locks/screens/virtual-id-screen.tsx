import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { ErrorNotice } from '../../../shared/components/notice';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage, ErrorScreenMessage } from '../../../shared/components/screen-message';
import { ConfirmationSheet } from '../../../shared/components/sheet';
import { Skeleton } from '../../../shared/components/skeleton';
import { useAction } from '../../../shared/lib/use-action';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { useToast } from '../../../shared/runtime/use-toast';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { ProfileProps } from '../../profiles/components/with-active-profile';
import { VirtualIdValue } from '../components/virtual-id-value';
import { fetchVirtualId } from '../lib/lock-actions';

export function VirtualIdScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showSuccess } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useQuery({
    queryKey: ['virtualId', profile.id],
    queryFn: () => fetchVirtualId(runtime, profile, false),
    gcTime: 0,
  });
  const regeneration = useAction(
    async () => {
      await fetchVirtualId(runtime, profile, true);
      setIsConfirming(false);
      showSuccess(t('locks.regenerated'));
    },
    // The change can have succeeded with its response lost.
    () => void query.refetch(),
  );
  const header = <Header title={t('fields.virtualId')} />;

  if (profile.isRevoked || (query.error && !profile.virtualId)) {
    return (
      <Screen header={header}>
        {profile.isRevoked ? (
          <RevokedNotice profile={profile} />
        ) : (
          <ErrorScreenMessage error={query.error} onRetry={query.refetch} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineMessage={t('locks.virtualIdOffline')}
      footer={
        <Button
          variant="soft"
          icon={RefreshCw}
          label={t('fields.regenerate')}
          onPress={() => setIsConfirming(true)}
          isDisabled={!profile.virtualId || query.isFetching}
        />
      }
    >
      <RetryNotice error={query.error} onRetry={query.refetch} />
      <ScreenMessage icon={KeyRound} body={t('services.hints.virtualId')} isWide>
        {profile.virtualId ? (
          <VirtualIdValue virtualId={profile.virtualId} />
        ) : (
          <Skeleton>
            <View className="h-[68px] rounded-field bg-border" />
          </Skeleton>
        )}
      </ScreenMessage>
      {isConfirming ? (
        <ConfirmationSheet
          icon={RefreshCw}
          title={t('locks.regenerateTitle')}
          body={t('locks.regenerateBody')}
          confirmLabel={t('common.confirm')}
          onConfirm={regeneration.run}
          isPending={regeneration.isPending}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={regeneration.error} />
        </ConfirmationSheet>
      ) : null}
    </Screen>
  );
}
