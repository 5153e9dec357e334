import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../i18n/use-language';
import { TONE_BACKGROUND_CLASSES, type ColorName, type Tone } from '../theme/colors';
import { useColors } from '../theme/theme-context';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 22,
  isDirectional,
}: IconProps): ReactElement {
  const colors = useColors();
  const isMirrored = useLanguage().direction === 'rtl' && isDirectional;
  return (
    <View aria-hidden style={isMirrored ? { transform: [{ scaleX: -1 }] } : undefined}>
      <Glyph color={colors[color]} size={size} strokeWidth={size > 30 ? 1.7 : 1.9} />
    </View>
  );
}

export function IconBadge({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }): ReactElement {
  return (
    <View
      className={`h-20 w-20 items-center justify-center self-center rounded-full ${TONE_BACKGROUND_CLASSES[tone]}`}
    >
      <Icon icon={icon} color={tone} size={34} />
    </View>
  );
}

export function IconTile({ icon, color }: Pick<IconProps, 'icon' | 'color'>): ReactElement {
  return (
    <View className="h-[46px] w-[46px] items-center justify-center rounded-tile bg-fill">
      <Icon icon={icon} color={color} />
    </View>
  );
}
