import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../i18n/use-language';
import { SCHEME_COLORS, type Colors, type ColorScheme } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

// A new object would restyle every component on native.
const SCHEME_VARIABLES = { light: vars(SCHEME_COLORS.light), dark: vars(SCHEME_COLORS.dark) };

export function useColors(): Colors {
  return SCHEME_COLORS[useContext(ColorSchemeContext)];
}

/** Applies the colour variables and layout direction. A modal is a separate view tree and needs its own. */
export function ThemeRoot({ children }: PropsWithChildren): ReactElement {
  const variables = SCHEME_VARIABLES[useContext(ColorSchemeContext)];
  const { direction } = useLanguage();
  return (
    <View className="flex-1" style={variables}>
      <View style={{ flex: 1, direction }}>{children}</View>
    </View>
  );
}
