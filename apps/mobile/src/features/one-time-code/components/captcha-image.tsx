import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button, IconButton } from '../../../shared/components/button';
import { ErrorNotice } from '../../../shared/components/notice';
import { Skeleton } from '../../../shared/components/skeleton';
import { Text } from '../../../shared/components/text';
import { useIsOnline, useRuntime } from '../../../shared/runtime/runtime-context';
import { useToastAction } from '../../../shared/runtime/use-toast';
import type { CaptchaState } from '../lib/use-captcha';

function ListenButton({ captchaId }: { captchaId: string }): ReactElement {
  const { t } = useTranslation();
  const { api, device } = useRuntime();
  const player = useAudioPlayer(null);
  const playback = useToastAction(async () => {
    // The player reports no load failure, and on iOS it streams only from a server with byte ranges.
    const uri = await device.saveAudio(await api.getCaptchaAudio(captchaId));
    await setAudioModeAsync({ playsInSilentMode: true });
    player.replace({ uri });
    player.play();
  });
  return (
    <IconButton
      icon={Volume2}
      background="fill"
      label={t('captcha.listen')}
      onPress={playback.run}
      isLoading={playback.isPending}
    />
  );
}

function CaptchaPicture({ captcha, isLoading }: CaptchaState): ReactElement {
  const { t } = useTranslation();
  if (captcha) {
    return (
      <View className="h-[68px] overflow-hidden rounded-field border border-border bg-white px-2">
        <Image
          source={{ uri: captcha.image }}
          accessible
          accessibilityLabel={t('captcha.image')}
          resizeMode="contain"
          style={{ flex: 1 }}
        />
      </View>
    );
  }
  if (isLoading) {
    return (
      <Skeleton>
        <View className="h-[68px] rounded-field bg-border" />
      </Skeleton>
    );
  }
  return (
    <View className="min-h-[68px] justify-center rounded-field border border-dashed border-muted px-3">
      <Text variant="meta" color="muted" isCentered>
        {t('captcha.unavailable')}
      </Text>
    </View>
  );
}

export function CaptchaImage(state: CaptchaState): ReactElement {
  const { t } = useTranslation();
  const { captcha, error, replace } = state;
  const isOnline = useIsOnline();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <CaptchaPicture {...state} />
        </View>
        {captcha ? <ListenButton captchaId={captcha.captchaId} /> : <View className="w-11" />}
        <IconButton icon={RefreshCw} background="fill" label={t('captcha.reload')} onPress={replace} />
      </View>
      <ErrorNotice error={isOnline ? error : undefined}>
        <Button variant="link" label={t('common.retry')} onPress={replace} />
      </ErrorNotice>
    </>
  );
}
