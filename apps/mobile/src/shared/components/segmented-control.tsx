import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { playHaptic } from '../lib/haptics';
import { useIsNarrow } from '../lib/use-is-narrow';
import { Text } from './text';

interface SegmentedControlProps<Value> {
  label: string;
  isLabelVisible?: boolean;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  isLabelVisible,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isNarrow = useIsNarrow();

  function selectOption(option: Value): void {
    playHaptic('selection');
    onChange(option);
  }

  return (
    <View className="gap-2">
      {isLabelVisible ? <Text variant="label">{label}</Text> : null}
      <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row rounded-card bg-fill p-1 ${isNarrow ? 'flex-wrap' : ''}`}
      >
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => selectOption(option)}
            className={`min-h-11 shrink grow justify-center rounded-3xl px-3 py-1 active:opacity-70 ${option === value ? 'bg-primary' : ''}`}
          >
            <Text variant="label" color={option === value ? 'on-primary' : 'muted'} isCentered>
              {getOptionLabel(option)}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
