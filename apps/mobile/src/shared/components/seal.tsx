import { LinearGradient } from 'expo-linear-gradient';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS, BRAND_GRADIENT } from '../theme/colors';

const SCALLOP_COUNT = 14;
const POINT_COUNT = SCALLOP_COUNT * 10;

const SEAL_POINTS = Array.from({ length: POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / POINT_COUNT;
  const radius = 46.5 + 3.5 * Math.cos(SCALLOP_COUNT * angle);
  return `${(radius * Math.sin(angle)).toFixed(1)} ${(radius * Math.cos(angle)).toFixed(1)}`;
});
const SEAL_PATH = `M${SEAL_POINTS.join('L')}Z`;

export function Seal({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg viewBox="-50 -50 100 100" width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path d={SEAL_PATH} fill={BRAND_COLORS.seal} />
      </Svg>
      <View>
        <FingerprintPattern color={BRAND_GRADIENT[0]} size={size * 0.62} strokeWidth={2.2} />
      </View>
    </View>
  );
}

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Seal size={size * 0.76} />
    </LinearGradient>
  );
}
