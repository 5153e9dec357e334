import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button, IconButton } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { Notice } from '../../../shared/components/notice';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { Screen } from '../../../shared/components/screen';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { useIsBefore } from '../../../shared/lib/use-clock';
import type { ProfileProps } from '../../profiles/components/with-active-profile';
import { useProfileRefresh } from '../../profiles/lib/use-profile-refresh';
import { DisclosureSummary } from '../components/disclosure-summary';
import { PresetSelector } from '../components/preset-selector';
import { getQrExpiry } from '../lib/claim169-expiry';
import { DEFAULT_PRESET } from '../lib/disclosure-presets';
import { useRaisedBrightness } from '../lib/use-raised-brightness';

const EXPIRY_WARNING_MS = 30 * 24 * 60 * 60_000;
const SIDE_MARGIN = 10;
// At least the four modules that the standard requires, for QR version 13 and above.
const QUIET_ZONE_FRACTION = 0.055;

function ExpiryNotice({ profile, expiry }: ProfileProps & { expiry: Date }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const refresh = useProfileRefresh(profile);
  const isValid = useIsBefore(expiry.getTime());
  if (useIsBefore(expiry.getTime() - EXPIRY_WARNING_MS)) return null;
  return (
    <>
      <Notice
        tone={isValid ? 'warning' : 'danger'}
        icon={Clock}
        message={isValid ? t('qr.expiring', { date: formatDate(expiry) }) : t('qr.expired')}
      >
        <Button
          variant="link"
          label={t('profiles.refresh')}
          onPress={refresh.run}
          isLoading={refresh.isPending}
        />
      </Notice>
      <RetryNotice error={refresh.error} onRetry={refresh.run} />
    </>
  );
}

export function ShowQrScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [preset, setPreset] = useState(DEFAULT_PRESET);
  const qrPayload = profile.qrCodes[preset] ?? profile.qrCodes.nameAndPhoto;
  const expiry = useMemo(() => getQrExpiry(qrPayload), [qrPayload]);
  const frameSize = Math.min(width - 2 * SIDE_MARGIN, height * 0.6);
  useRaisedBrightness();

  const shareButton = (
    <IconButton
      icon={Share2}
      label={t('profiles.actions.share')}
      onPress={() => router.navigate(`/share?preset=${preset}`)}
    />
  );
  return (
    <Screen header={<Header title={t('profiles.actions.qr')} action={shareButton} />}>
      {expiry ? <ExpiryNotice profile={profile} expiry={expiry} /> : null}
      <PresetSelector profile={profile} value={preset} onChange={setPreset} />
      <View
        accessible
        role="img"
        aria-label={t('qr.image')}
        className="items-center justify-center self-center rounded-field border border-border bg-white"
        style={{ width: frameSize, height: frameSize }}
      >
        <QRCode value={qrPayload} ecl="L" size={Math.floor(frameSize * (1 - 2 * QUIET_ZONE_FRACTION))} />
      </View>
      <DisclosureSummary profile={profile} preset={preset} />
    </Screen>
  );
}
