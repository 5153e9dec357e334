import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../lib/haptics';
import { useIsNarrow } from '../lib/use-is-narrow';
import { Icon } from './icon';
import { Text } from './text';

export interface Tile {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

const VARIANTS = {
  service: {
    widthClass: 'w-1/3 px-1.5',
    iconClass: 'rounded-[18px] border border-border bg-surface',
    color: 'foreground',
  },
  action: { widthClass: 'w-1/4 px-0.5', iconClass: 'rounded-full bg-primary-soft', color: 'primary' },
} as const;

export function TileGrid({
  tiles,
  variant,
}: {
  tiles: Tile[];
  variant: keyof typeof VARIANTS;
}): ReactElement {
  const isNarrow = useIsNarrow();
  const { widthClass, iconClass, color } = VARIANTS[variant];
  return (
    <View className="-mx-1.5 flex-row flex-wrap gap-y-4">
      {tiles.map(({ icon, label, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => {
            playHaptic('selection');
            onPress();
          }}
          className={`items-center gap-2 active:opacity-60 ${isNarrow ? 'w-1/2 px-1.5' : widthClass}`}
        >
          <View className={`h-[52px] w-[52px] items-center justify-center ${iconClass}`}>
            <Icon icon={icon} color={color} size={23} />
          </View>
          <Text variant="meta" weight="medium" isCentered className="w-full">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
