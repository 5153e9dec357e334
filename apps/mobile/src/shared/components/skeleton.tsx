import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** Pulses its placeholder shapes and presents them to the screen reader as one progress indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={animatedStyle}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {['w-3/5', 'w-4/5', 'w-1/2', 'w-2/3', 'w-3/4'].map((widthClass) => (
        <View key={widthClass} className="flex-row items-center gap-3.5 border-b border-border py-3.5">
          <View className="h-[46px] w-[46px] rounded-tile bg-border" />
          <View className="flex-1 gap-2.5">
            <View className={`h-3.5 rounded-full bg-border ${widthClass}`} />
            <View className="h-3 w-1/3 rounded-full bg-border" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
