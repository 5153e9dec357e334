import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorCode } from '../lib/app-error';
import { useAnnouncement } from '../lib/use-announcement';
import { useErrorMessage } from '../lib/use-error-message';
import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/colors';
import { Icon } from './icon';
import { Text } from './text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  muted: Info,
  success: CircleCheck,
  warning: WifiOff,
  danger: CircleAlert,
};

interface NoticeProps extends PropsWithChildren {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
}

/** A banner that the screen reader announces. `children` are its actions. */
export function Notice({ message, tone, icon = TONE_ICONS[tone], children }: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <View className={`rounded-tile px-4 py-3 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <View role="alert" accessible className="flex-row items-center gap-2.5">
        <Icon icon={icon} color={tone} size={19} />
        <Text variant="label" weight="medium" color={tone} className="flex-1">
          {message}
        </Text>
      </View>
      {children ? <View className="flex-row flex-wrap gap-x-6 ps-[29px]">{children}</View> : null}
    </View>
  );
}

/** Renders nothing while `error` is absent. */
export function ErrorNotice({ error, children }: PropsWithChildren<{ error: unknown }>): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Notice message={getErrorMessage(error)} tone={getErrorCode(error) === 'offline' ? 'warning' : 'danger'}>
      {children}
    </Notice>
  );
}

export function Hint({ icon = Info, message }: { icon?: LucideIcon; message: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-px">
        <Icon icon={icon} color="muted" size={18} />
      </View>
      <Text variant="label" weight="regular" color="muted" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
