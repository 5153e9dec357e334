import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import type { Script } from '../i18n/scripts';
import { playHaptic } from '../lib/haptics';
import { useIsNarrow } from '../lib/use-is-narrow';
import { BRAND_COLORS, type ColorName } from '../theme/colors';
import { Icon, IconTile } from './icon';
import { Text } from './text';

const MAX_TITLE_LENGTH_BESIDE_CHIP = 40;
const ROW_CLASS = 'min-h-[70px] flex-row items-center gap-3.5 border-b border-border py-3';

interface RowContentProps {
  title: string;
  titleScript?: Script;
  meta?: string;
  metaScript?: Script;
  color?: ColorName;
  icon?: LucideIcon;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text when the row is narrow. */
  chip?: ReactNode;
}

function RowContent({
  title,
  titleScript,
  meta,
  metaScript,
  color,
  icon,
  leading,
  chip,
}: RowContentProps): ReactElement {
  const isChipBelow = useIsNarrow() || title.length > MAX_TITLE_LENGTH_BESIDE_CHIP;
  return (
    <>
      {icon ? <IconTile icon={icon} color={color} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text weight="semibold" color={color} script={titleScript}>
          {title}
        </Text>
        {meta ? (
          <Text variant="meta" color="muted" script={metaScript}>
            {meta}
          </Text>
        ) : null}
        {chip && isChipBelow ? <View className="items-start pt-1">{chip}</View> : null}
      </View>
      {chip && !isChipBelow ? <View className="max-w-[42%]">{chip}</View> : null}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
}

export function Row({ onPress, trailing, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${ROW_CLASS} active:opacity-60`}>
      <RowContent {...content} />
      {trailing ?? (content.chip ? null : <Icon icon={ChevronRight} color="muted" size={20} isDirectional />)}
    </Pressable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isLoading?: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the platform control. */
export function SwitchRow({
  isOn,
  isLoading = false,
  onChange,
  icon,
  ...content
}: SwitchRowProps): ReactElement {
  // A narrow row has no room for an icon, its text and the switch.
  const isNarrow = useIsNarrow();

  function toggleSwitch(): void {
    playHaptic('selection');
    onChange(!isOn);
  }
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-busy={isLoading}
      onPress={toggleSwitch}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      <RowContent icon={isNarrow ? undefined : icon} {...content} />
      <View
        className={`h-8 w-[52px] justify-center rounded-full px-[3px] ${isOn ? 'items-end bg-switch-on' : 'items-start bg-switch-off'}`}
      >
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-white">
          {isLoading ? <ActivityIndicator aria-hidden color={BRAND_COLORS.ink} /> : null}
        </View>
      </View>
    </Pressable>
  );
}
