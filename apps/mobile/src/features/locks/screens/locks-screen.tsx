import { router } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Hash from 'lucide-react-native/icons/hash';
import History from 'lucide-react-native/icons/history';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { RetryNotice } from '../../../shared/components/retry-notice';
import { Row, SwitchRow } from '../../../shared/components/row';
import { Screen } from '../../../shared/components/screen';
import { HolderConfirmationSheet } from '../../one-time-code/components/holder-confirmation-sheet';
import { useCodeFlow } from '../../one-time-code/lib/use-code-flow';
import { BlockedScreen } from '../../one-time-code/screens/blocked-screen';
import { OtpScreen } from '../../one-time-code/screens/otp-screen';
import { RefreshButton } from '../../profiles/components/refresh-button';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { ProfileProps } from '../../profiles/components/with-active-profile';
import { useProfileRefresh } from '../../profiles/lib/use-profile-refresh';
import { BiometricStatus } from '../components/biometric-status';
import { VirtualIdValue } from '../components/virtual-id-value';
import { useBioLock } from '../lib/use-bio-lock';
import { useLockChanges } from '../lib/use-lock-changes';

export function LocksScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const title = t('locks.title');
  const bioLockState = useBioLock(profile);
  const refresh = useProfileRefresh(profile);
  const codeFlow = useCodeFlow('locks', profile);
  const { pending, start, cancel } = useLockChanges(profile);
  const isBioLockEnabled = bioLockState.bioLock !== 'disabled';
  const { virtualId } = profile;

  if (codeFlow.block.isBlocked) return <BlockedScreen title={title} endTimeMs={codeFlow.block.endTimeMs} />;
  if (codeFlow.challenge) {
    return <OtpScreen header={<Header title={title} />} flow={codeFlow} challenge={codeFlow.challenge} />;
  }
  return (
    <Screen
      header={<Header title={title} action={<RefreshButton refresh={refresh} />} />}
      offlineMessage={t('errors.offline')}
    >
      <RevokedNotice profile={profile} />
      <RetryNotice error={refresh.error} onRetry={refresh.run} />
      <BiometricStatus {...bioLockState} onTemporaryUnlock={() => start.run('unlockBiometrics')} />
      <View className="grow">
        <SwitchRow
          icon={Hash}
          title={t('locks.numberLock')}
          meta={t('locks.numberLockHint')}
          isOn={profile.numberLock === 'locked'}
          isLoading={start.isPending}
          onChange={(shouldLock) => start.run(shouldLock ? 'lockNumber' : 'unlockNumber')}
        />
        <SwitchRow
          icon={FingerprintPattern}
          title={t('locks.biometricLock')}
          meta={t('locks.biometricLockHint')}
          isOn={isBioLockEnabled}
          onChange={(shouldLock) => start.run(shouldLock ? 'enableBiometricLock' : 'disableBiometricLock')}
        />
        <Row
          icon={KeyRound}
          title={t('fields.virtualId')}
          meta={virtualId && `${virtualId.slice(0, 4)} •••• •••• ${virtualId.slice(-4)}`}
          metaScript="latin"
          onPress={() => router.navigate('/virtual-id')}
        />
        <Row icon={History} title={t('history.title')} onPress={() => router.navigate('/history')} />
      </View>
      {isBioLockEnabled ? (
        <Button
          variant="danger"
          label={t('locks.disable')}
          onPress={() => start.run('disableBiometricLock')}
        />
      ) : null}
      {pending && !profile.isRevoked ? (
        <HolderConfirmationSheet
          icon={pending.change.purpose.endsWith('Number') ? Hash : FingerprintPattern}
          title={t(`locks.confirmTitles.${pending.change.purpose}`)}
          body={t(`locks.confirmBodies.${pending.change.purpose}`)}
          holder={profile}
          flow={codeFlow}
          action={pending.action}
          onClose={cancel}
        >
          {pending.change.purpose === 'lockNumber' ? (
            <VirtualIdValue virtualId={pending.change.virtualId} />
          ) : null}
        </HolderConfirmationSheet>
      ) : null}
    </Screen>
  );
}
