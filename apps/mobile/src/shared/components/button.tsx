import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';
import { Icon } from './icon';
import { Text } from './text';

const VARIANTS = {
  primary: { className: 'min-h-14 px-6 bg-primary', color: 'on-primary' },
  soft: { className: 'min-h-14 px-6 bg-primary-soft', color: 'primary' },
  danger: { className: 'min-h-14 px-6 bg-danger-soft', color: 'danger' },
  onCard: { className: 'min-h-11 px-5 bg-white', color: 'ink' },
  link: { className: 'min-h-11 min-w-11', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

const DISABLED_STYLE = { className: 'min-h-14 px-6 bg-fill', color: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isLink = variant === 'link';
  const { className } = isDisabled && !isLink ? DISABLED_STYLE : VARIANTS[variant];
  const { color } = isDisabled ? DISABLED_STYLE : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-card py-2 active:opacity-70 ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={20} />
      )}
      <Text
        variant={isLink ? 'label' : 'action'}
        color={color}
        isCentered
        isTabular
        className="min-w-0 shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}

const ICON_BUTTON_BACKGROUNDS = { none: '', fill: 'bg-fill', soft: 'bg-primary-soft', scrim: 'bg-black/60' };

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: keyof typeof ICON_BUTTON_BACKGROUNDS;
  isDirectional?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'foreground',
  background = 'none',
  isDirectional,
  isLoading = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${ICON_BUTTON_BACKGROUNDS[background]}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} isDirectional={isDirectional} />
      )}
    </Pressable>
  );
}
