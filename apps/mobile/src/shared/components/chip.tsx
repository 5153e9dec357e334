import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_BACKGROUND_CLASSES, type Tone } from '../theme/colors';
import { Text } from './text';

export function Chip({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View className={`max-w-full rounded-tile px-2.5 py-1 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <Text variant="meta" weight={tone === 'muted' ? 'regular' : 'semibold'} color={tone}>
        {label}
      </Text>
    </View>
  );
}
