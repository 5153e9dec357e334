import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

interface AppearProps extends PropsWithChildren {
  /** The vertical distance that the content slides in from. */
  offset: number;
  style?: ViewStyle;
}

export function Appear({ offset, style, children }: AppearProps): ReactElement {
  const remainingOffset = useSharedValue(useReducedMotion() ? 0 : offset);
  useEffect(() => remainingOffset.set(withTiming(0, { duration: DURATION_MS })), [remainingOffset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: remainingOffset.get() }] }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
