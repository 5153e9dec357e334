import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Countdown } from '../../../shared/components/countdown';
import { IconBadge } from '../../../shared/components/icon';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { useRemainingSeconds } from '../../../shared/lib/use-clock';
import type { BioLockState } from '../lib/use-bio-lock';

const TEMPORARY_UNLOCK_SECONDS = 600;

const BADGES = {
  disabled: { icon: FingerprintPattern, tone: 'muted' },
  locked: { icon: Lock, tone: 'success' },
  tempUnlocked: { icon: LockOpen, tone: 'warning' },
} as const;

function RemainingTimeBar({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const fraction = Math.min(1, useRemainingSeconds(deadlineMs) / TEMPORARY_UNLOCK_SECONDS);
  return (
    <View className="h-1.5 rounded-full bg-fill">
      <View className="h-1.5 rounded-full bg-warning" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}

export function BiometricStatus({
  bioLock,
  relockTimeMs,
  onTemporaryUnlock,
}: BioLockState & { onTemporaryUnlock: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel className="gap-1">
      <IconBadge {...BADGES[bioLock]} />
      <Text role="heading" variant="heading" isCentered className="pt-2">
        {t(`locks.states.${bioLock}`)}
      </Text>
      <Text color="muted" isCentered>
        {t(`locks.stateHints.${bioLock}`)}
      </Text>
      {bioLock === 'tempUnlocked' ? (
        <>
          <Countdown deadlineMs={relockTimeMs} color="warning" />
          <RemainingTimeBar deadlineMs={relockTimeMs} />
        </>
      ) : null}
      {bioLock === 'locked' ? (
        <View className="pt-3">
          <Button variant="soft" label={t('locks.temporaryUnlock')} onPress={onTemporaryUnlock} />
        </View>
      ) : null}
    </Panel>
  );
}
