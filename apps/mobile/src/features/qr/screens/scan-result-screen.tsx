import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldQuestionMark from 'lucide-react-native/icons/shield-question-mark';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear } from '../../../shared/components/appear';
import { Button } from '../../../shared/components/button';
import { Guilloche } from '../../../shared/components/guilloche';
import { Header } from '../../../shared/components/header';
import { Icon } from '../../../shared/components/icon';
import { Hint } from '../../../shared/components/notice';
import { Text } from '../../../shared/components/text';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { playHaptic } from '../../../shared/lib/haptics';
import { useAnnouncement } from '../../../shared/lib/use-announcement';
import { useClockOffsetMs } from '../../../shared/runtime/runtime-context';
import { BRAND_COLORS, TONE_GRADIENTS, type Tone } from '../../../shared/theme/colors';
import { VerifiedIdentity } from '../components/verified-identity';
import { useTrustedKeys } from '../lib/use-trusted-keys';
import {
  verifyIdentityQr,
  type IdentityFields,
  type QrStatus,
  type QrVerificationResult,
} from '../lib/verify-identity-qr';

const STATUS_STYLES: Record<QrStatus, { icon: LucideIcon; tone: Tone }> = {
  valid: { icon: ShieldCheck, tone: 'success' },
  tampered: { icon: ShieldX, tone: 'danger' },
  expired: { icon: CalendarX, tone: 'warning' },
  unverifiable: { icon: ShieldQuestionMark, tone: 'warning' },
  unsupportedFormat: { icon: QrCode, tone: 'muted' },
};

/** Verifies again when newer keys arrive, so that "Cannot verify" can become "Valid" without a rescan. */
function useVerification(qrPayload: string): QrVerificationResult {
  const trustedKeys = useTrustedKeys();
  const clockOffsetMs = useClockOffsetMs();
  const [scanTimeMs] = useState(Date.now);
  return useMemo(
    () => verifyIdentityQr(qrPayload, trustedKeys, new Date(scanTimeMs + clockOffsetMs)),
    [qrPayload, trustedKeys, scanTimeMs, clockOffsetMs],
  );
}

function ValidResult({ identityFields }: { identityFields: IdentityFields }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { issuedAt, photo } = identityFields;
  const { icon, tone } = STATUS_STYLES.valid;
  return (
    <>
      <LinearGradient
        colors={TONE_GRADIENTS[tone]}
        style={{ alignItems: 'center', gap: 4, paddingHorizontal: 20, paddingBottom: 84 }}
      >
        <Icon icon={icon} color="white" size={56} />
        <Text role="heading" variant="title" color="white" isCentered className="max-w-full">
          {t('scan.statuses.valid')}
        </Text>
        <Text color="white" isCentered className="max-w-full">
          {issuedAt ? t('scan.signedOn', { date: formatDate(issuedAt) }) : t('scan.signed')}
        </Text>
      </LinearGradient>
      <Appear offset={24} style={{ gap: 18, marginTop: -60, paddingHorizontal: 20 }}>
        <VerifiedIdentity identityFields={identityFields} />
        {photo ? <Hint icon={ScanFace} message={t('scan.comparePhoto')} /> : null}
      </Appear>
    </>
  );
}

/** Fills the screen with the verdict, so that it cannot be mistaken for a valid result at a glance. */
function InvalidResult({ status }: { status: Exclude<QrStatus, 'valid'> }): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <LinearGradient
      colors={TONE_GRADIENTS[tone]}
      style={{
        flexGrow: 1,
        justifyContent: 'center',
        padding: 20,
        paddingBottom: 48,
        borderBottomLeftRadius: 36,
        borderBottomRightRadius: 36,
      }}
    >
      <Appear offset={24} style={{ alignItems: 'center', gap: 10 }}>
        <View className="items-center justify-center">
          <Guilloche size={260} color={BRAND_COLORS.white} />
          <View className="absolute">
            <Icon icon={icon} color="white" size={68} />
          </View>
        </View>
        <Text role="heading" variant="title" color="white" isCentered className="max-w-full">
          {t(`scan.statuses.${status}`)}
        </Text>
        <Text color="white" isCentered className="w-full max-w-[320px]">
          {t(`scan.explanations.${status}`)}
        </Text>
      </Appear>
    </LinearGradient>
  );
}

export function ScanResultScreen({
  qrPayload,
  onScanAgain,
}: {
  qrPayload: string;
  onScanAgain: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const result = useVerification(qrPayload);
  const { status } = result;
  useAnnouncement(t(`scan.statuses.${status}`));
  useEffect(() => playHaptic(status === 'valid' ? 'success' : 'failure'), [status]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <View style={{ paddingTop: top + 6, backgroundColor: TONE_GRADIENTS[STATUS_STYLES[status].tone][0] }}>
        <Header color="white" />
      </View>
      <ScrollView tabIndex={0} bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
        {result.status === 'valid' ? (
          <ValidResult identityFields={result.identityFields} />
        ) : (
          <InvalidResult status={result.status} />
        )}
      </ScrollView>
      <View className="px-5 pt-3.5" style={{ paddingBottom: bottom + 14 }}>
        <Button icon={ScanLine} label={t('scan.again')} onPress={onScanAgain} />
      </View>
    </View>
  );
}
