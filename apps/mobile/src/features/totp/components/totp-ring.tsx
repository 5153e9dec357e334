import { useEffect, useState, type ReactElement } from 'react';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { useClockOffsetMs } from '../../../shared/runtime/runtime-context';
import { useColors } from '../../../shared/theme/theme-context';
import { TOTP_PERIOD_MS } from '../lib/totp';

// The arc moves about one point in this time.
const FRAME_MS = 40;

/** Reads the clock on every frame, so that it is correct at once after the app resumes. */
export function TotpRing({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const clockOffsetMs = useClockOffsetMs();
  const frameMs = useReducedMotion() ? 1000 : FRAME_MS;
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    const interval = setInterval(() => setCurrentTimeMs(Date.now()), frameMs);
    return () => clearInterval(interval);
  }, [frameMs]);

  return (
    <Circle
      animated={false}
      progress={1 - ((currentTimeMs + clockOffsetMs) % TOTP_PERIOD_MS) / TOTP_PERIOD_MS}
      size={size}
      thickness={12}
      borderWidth={0}
      strokeCap="round"
      color={colors.primary}
      unfilledColor={colors['primary-soft']}
    />
  );
}
