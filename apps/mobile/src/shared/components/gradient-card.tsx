import { LinearGradient } from 'expo-linear-gradient';
import { useIsFocused } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { BRAND_COLORS, type Gradient } from '../theme/colors';
import { Guilloche } from './guilloche';

const GUILLOCHE_SIZE = 290;
const ROTATION_MS = 180_000;

/** Turns only while its screen is in front, to save battery. */
function RotatingGuilloche(): ReactElement {
  const isFocused = useIsFocused();
  const isAnimated = !useReducedMotion() && isFocused;
  const degrees = useSharedValue(0);
  useEffect(() => {
    if (!isAnimated) return;
    degrees.set(
      withRepeat(withTiming(degrees.get() + 360, { duration: ROTATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(degrees);
  }, [degrees, isAnimated]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  return (
    <Animated.View renderToHardwareTextureAndroid style={animatedStyle}>
      <Guilloche size={GUILLOCHE_SIZE} color={BRAND_COLORS.white} />
    </Animated.View>
  );
}

export function GradientCard({
  gradient,
  children,
}: PropsWithChildren<{ gradient: Gradient }>): ReactElement {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: 28, overflow: 'hidden' }}
    >
      <View className="absolute inset-0 items-end justify-center overflow-hidden">
        <View className="-me-[125px]">
          <RotatingGuilloche />
        </View>
      </View>
      {children}
    </LinearGradient>
  );
}
