import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/button';
import { DetailList } from '../../../shared/components/detail-list';
import { Header } from '../../../shared/components/header';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { Screen } from '../../../shared/components/screen';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { formatMaskedContact } from '../../../shared/lib/format';
import { useIsOnline, useRuntime } from '../../../shared/runtime/runtime-context';
import type { Profile } from '../../../shared/storage/records';
import { IdentityCard } from '../components/identity-card';
import { ProfileActions } from '../components/profile-actions';
import { RefreshButton } from '../components/refresh-button';
import { RevokedNotice } from '../components/revoked-notice';
import type { ProfileProps } from '../components/with-active-profile';
import { useIdentityDetails } from '../lib/use-identity-details';
import { useProfileRefresh } from '../lib/use-profile-refresh';

const REGISTRATION_CHECK_INTERVAL_MS = 15 * 60_000;

/** Detects a revoked registration in the background, and keeps a valid one from expiring. */
function useRegistrationCheck(profile: Profile): void {
  const { api } = useRuntime();
  useQuery({
    queryKey: ['registration', profile.registrationId],
    queryFn: () => api.createSession(profile),
    enabled: useIsOnline() && !profile.isRevoked,
    staleTime: REGISTRATION_CHECK_INTERVAL_MS,
  });
}

export function ProfileDetailScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const { formatBirthDate, formatDateTime } = useDateFormat();
  const identityDetails = useIdentityDetails(profile);
  const [isNumberRevealed, setIsNumberRevealed] = useState(false);
  const refresh = useProfileRefresh(profile);
  useRegistrationCheck(profile);

  const isRefreshRequested = useLocalSearchParams<{ refresh?: string }>().refresh === 'true';
  const startRefresh = useEffectEvent(refresh.run);
  useEffect(() => {
    if (isRefreshRequested) startRefresh();
  }, [isRefreshRequested]);

  return (
    <Screen
      header={<Header title={t('profiles.title')} action={<RefreshButton refresh={refresh} />} />}
      offlineMessage={t('profiles.offline')}
    >
      <RevokedNotice profile={profile} />
      <RetryNotice error={refresh.error} onRetry={refresh.run} />
      <IdentityCard
        profile={profile}
        details={`${formatBirthDate(profile.dob)} · ${t(`genders.${profile.gender}`)}`}
        isNumberRevealed={isNumberRevealed}
        accessory={
          <IconButton
            icon={isNumberRevealed ? EyeOff : Eye}
            color="white"
            label={t(isNumberRevealed ? 'profiles.hideNumber' : 'profiles.showNumber')}
            onPress={() => setIsNumberRevealed(!isNumberRevealed)}
          />
        }
      />
      <ProfileActions />
      <DetailList
        details={[
          ...identityDetails,
          { label: t('fields.mobile'), value: formatMaskedContact(profile.mobileMasked), script: 'latin' },
          { label: t('profiles.lastSynced'), value: formatDateTime(profile.lastSyncedAt) },
        ]}
      />
    </Screen>
  );
}
