import { useQuery } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import History from 'lucide-react-native/icons/history';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/api/api-types';
import { Chip } from '../../../shared/components/chip';
import { Header } from '../../../shared/components/header';
import { Hint } from '../../../shared/components/notice';
import { Row } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';
import { ScreenMessage, ErrorScreenMessage } from '../../../shared/components/screen-message';
import { ListSkeleton } from '../../../shared/components/skeleton';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import type { Tone } from '../../../shared/theme/colors';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { ProfileProps } from '../../profiles/components/with-active-profile';

const METHOD_ICONS: Record<Schemas['AuthenticationMethod'], LucideIcon> = {
  otp: MessageSquareText,
  totp: Timer,
  fingerprint: FingerprintPattern,
  iris: ScanEye,
  face: ScanFace,
  demographic: IdCard,
};
const RESULT_TONES: Record<Schemas['AuthenticationResult'], Tone> = {
  success: 'success',
  failure: 'danger',
  blocked: 'warning',
};

function AuthenticationRow({ agency, method, result, occurredAt }: Schemas['Authentication']): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  return (
    <Row
      icon={METHOD_ICONS[method] ?? IdCard}
      title={agency}
      titleScript="latin"
      meta={`${t(`history.methods.${method}`, method)}\n${formatDateTime(occurredAt)}`}
      chip={<Chip label={t(`history.results.${result}`, result)} tone={RESULT_TONES[result] ?? 'muted'} />}
    />
  );
}

function AuthenticationList({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['authentications', profile.id],
    queryFn: () => api.listAuthentications({ residentIdentifier: profile.identityNumber }, profile),
    gcTime: 0,
  });

  if (error && !isFetching) return <ErrorScreenMessage error={error} onRetry={refetch} />;
  if (!data) return <ListSkeleton />;
  if (data.length === 0)
    return <ScreenMessage icon={History} title={t('history.emptyTitle')} body={t('history.emptyBody')} />;
  return (
    <>
      <Hint icon={ShieldAlert} message={t('history.hint')} />
      <View>
        {data.map((authentication) => (
          <AuthenticationRow key={authentication.id} {...authentication} />
        ))}
      </View>
    </>
  );
}

export function HistoryScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('history.title')} />}>
      {profile.isRevoked ? <RevokedNotice profile={profile} /> : <AuthenticationList profile={profile} />}
    </Screen>
  );
}
