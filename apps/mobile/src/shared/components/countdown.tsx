import type { ReactElement } from 'react';
import { formatDuration } from '../lib/format';
import { useRemainingSeconds } from '../lib/use-clock';
import type { ColorName } from '../theme/colors';
import { Text } from './text';

export function Countdown({ deadlineMs, color }: { deadlineMs: number; color: ColorName }): ReactElement {
  return (
    <Text
      role="timer"
      variant="display"
      script="latin"
      color={color}
      isCentered
      isTabular
      maxFontSizeMultiplier={1.3}
    >
      {formatDuration(useRemainingSeconds(deadlineMs))}
    </Text>
  );
}
