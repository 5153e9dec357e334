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
import { Header } from '../../../shared/components/header';
import { Icon } from '../../../shared/components/icon';
import { Hint } from '../../../shared/components/notice';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { useDateFormat } from '../../../shared/i18n/use-date-format';
import { playHaptic } from '../../../shared/lib/haptics';
import { useAnnouncement } from '../../../shared/lib/use-announcement';
import { useClockOffsetMs } from '../../../shared/runtime/runtime-context';
import { TONE_GRADIENTS, type Tone } from '../../../shared/theme/colors';
import { VerifiedIdentity } from '../components/verified-identity';
import { useTrustedKeys } from '../lib/use-trusted-keys';
import { verifyIdentityQr, type QrStatus, type QrVerificationResult } from '../lib/verify-identity-qr';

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

export function ScanResultScreen({
  qrPayload,
  onScanAgain,
}: {
  qrPayload: string;
  onScanAgain: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { top, bottom } = useSafeAreaInsets();
  const result = useVerification(qrPayload);
  const { status, identityFields } = result;
  const { icon, tone } = STATUS_STYLES[status];
  const statusText = t(`scan.statuses.${status}`);
  useAnnouncement(statusText);
  useEffect(() => playHaptic(status === 'valid' ? 'success' : 'failure'), [status]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <View style={{ paddingTop: top + 6, backgroundColor: TONE_GRADIENTS[tone][0] }}>
        <Header color="white" />
      </View>
      <ScrollView bounces={false} contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom + 14 }}>
        <LinearGradient
          colors={TONE_GRADIENTS[tone]}
          style={{ alignItems: 'center', gap: 4, paddingHorizontal: 20, paddingBottom: 84 }}
        >
          <Icon icon={icon} color="white" size={56} />
          <Text role="heading" variant="title" color="white" isCentered className="max-w-full">
            {statusText}
          </Text>
          {identityFields ? (
            <Text color="white" isCentered className="max-w-full">
              {identityFields.issuedAt
                ? t('scan.signedOn', { date: formatDate(identityFields.issuedAt) })
                : t('scan.signed')}
            </Text>
          ) : null}
        </LinearGradient>
        <Appear offset={24} style={{ flexGrow: 1, gap: 18, marginTop: -60, paddingHorizontal: 20 }}>
          {result.status === 'valid' ? (
            <Panel className="pb-3">
              <VerifiedIdentity identityFields={result.identityFields} />
            </Panel>
          ) : (
            <Panel className="min-h-[120px] justify-center">
              <Text weight="medium" isCentered>
                {t(`scan.explanations.${result.status}`)}
              </Text>
            </Panel>
          )}
          {identityFields?.photo ? <Hint icon={ScanFace} message={t('scan.comparePhoto')} /> : null}
          <View className="grow justify-end">
            <Button icon={ScanLine} label={t('scan.again')} onPress={onScanAgain} />
          </View>
        </Appear>
      </ScrollView>
    </View>
  );
}
