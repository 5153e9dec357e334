import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/button';
import { Header } from '../../../shared/components/header';
import { Hint } from '../../../shared/components/notice';
import { Screen } from '../../../shared/components/screen';
import { Text } from '../../../shared/components/text';
import { groupCharacters } from '../../../shared/lib/format';
import { useRemainingSeconds, useTimeSelector } from '../../../shared/lib/use-clock';
import { useClockOffsetMs } from '../../../shared/runtime/runtime-context';
import { useCopy } from '../../../shared/runtime/use-copy';
import { ProfileSwitcher } from '../../profiles/components/profile-switcher';
import { RevokedNotice } from '../../profiles/components/revoked-notice';
import type { ProfileProps } from '../../profiles/components/with-active-profile';
import { TotpRing } from '../components/totp-ring';
import { generateTotp, getTotpStep, TOTP_PERIOD_MS } from '../lib/totp';

function RemainingTime({ deadlineMs }: { deadlineMs: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text color="muted" isCentered isTabular maxFontSizeMultiplier={1.3} className="max-w-full">
      {t('totp.newCodeIn', { seconds: useRemainingSeconds(deadlineMs) })}
    </Text>
  );
}

export function TotpScreen({ profile }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const clockOffsetMs = useClockOffsetMs();
  const step = useTimeSelector((currentTimeMs) => getTotpStep(currentTimeMs + clockOffsetMs));
  const code = generateTotp(profile.totpSeed, step);
  const { copy, isCopied } = useCopy(code);
  const ringSize = Math.min(284, useWindowDimensions().width - 56);

  return (
    <Screen
      header={<Header title={t('profiles.actions.totp')} />}
      footer={
        <Button
          icon={isCopied ? Check : Copy}
          label={t(isCopied ? 'common.copied' : 'totp.copy')}
          onPress={copy}
          isDisabled={profile.isRevoked}
        />
      }
    >
      <ProfileSwitcher profile={profile} />
      {profile.isRevoked ? (
        <RevokedNotice profile={profile} />
      ) : (
        <View className="grow justify-center gap-9 pb-10">
          <View className="self-center">
            <TotpRing size={ringSize} />
            <View className="absolute inset-0 items-center justify-center gap-1 px-7">
              <Text
                aria-label={[...code].join(' ')}
                variant="display"
                script="latin"
                isTabular
                maxFontSizeMultiplier={1.1}
              >
                {groupCharacters(code, 3)}
              </Text>
              <RemainingTime deadlineMs={(step + 1) * TOTP_PERIOD_MS - clockOffsetMs} />
            </View>
          </View>
          <Hint icon={WifiOff} message={t('totp.hint')} />
        </View>
      )}
    </Screen>
  );
}
