import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode } from '../lib/app-error';
import { useAnnouncement } from '../lib/use-announcement';
import { useErrorMessage } from '../lib/use-error-message';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/theme-context';
import { Button } from './button';
import { Guilloche } from './guilloche';
import { IconBadge } from './icon';
import { Text } from './text';

interface ScreenMessageProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  body?: string;
  /** Gives `children` the full width, for a result instead of actions. */
  isWide?: boolean;
}

/** Fills the free space of a screen with one message. `children` are its actions. */
export function ScreenMessage({
  icon,
  tone = 'primary',
  title,
  body,
  isWide,
  children,
}: ScreenMessageProps): ReactElement {
  const colors = useColors();
  useAnnouncement(title ?? body);
  return (
    <View className="grow items-center justify-center gap-2 pb-6">
      <View className="items-center justify-center">
        <Guilloche size={188} color={colors[tone]} />
        <View className="absolute">
          <IconBadge icon={icon} tone={tone} />
        </View>
      </View>
      {title ? (
        <Text role="heading" variant="heading" isCentered className="max-w-full">
          {title}
        </Text>
      ) : null}
      {body ? (
        <Text color="muted" isCentered className="w-full max-w-[320px]">
          {body}
        </Text>
      ) : null}
      {children ? (
        <View className={`mt-4 ${isWide ? 'w-full gap-4' : 'min-w-[240px] max-w-full gap-2'}`}>
          {children}
        </View>
      ) : null}
    </View>
  );
}

export function ErrorScreenMessage({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = getErrorCode(error) === 'offline';
  return (
    <ScreenMessage
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      body={getErrorMessage(error)}
    >
      <Button variant="soft" label={t('common.retry')} onPress={onRetry} />
    </ScreenMessage>
  );
}
