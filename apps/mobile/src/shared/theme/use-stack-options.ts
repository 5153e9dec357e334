import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { useColors } from './theme-context';

export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    contentStyle: { backgroundColor: useColors().background },
  };
}
