import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useContext, useMemo, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../../shared/components/toast-host';
import { useLanguage } from '../../../shared/i18n/use-language';
import { useStoredData } from '../../../shared/runtime/runtime-context';
import { ColorSchemeContext, ThemeRoot, useColors } from '../../../shared/theme/theme-context';
import { useStackOptions } from '../../../shared/theme/use-stack-options';
import { useAppLifecycle } from '../lib/use-app-lifecycle';

export function RootLayout(): ReactElement {
  useAppLifecycle();
  const hasLanguage = useStoredData((data) => data.settings.language !== undefined);
  const isDark = useContext(ColorSchemeContext) === 'dark';
  const { background } = useColors();
  // The navigators paint this colour behind a screen during its transition.
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );

  return (
    <KeyboardProvider>
      <LocaleProvider direction={useLanguage().direction}>
        <ThemeProvider value={navigationTheme}>
          <ThemeRoot>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <Stack screenOptions={useStackOptions()}>
              <Stack.Protected guard={hasLanguage}>
                <Stack.Screen name="(main)" />
              </Stack.Protected>
              <Stack.Protected guard={!hasLanguage}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
            </Stack>
            <ToastHost />
          </ThemeRoot>
        </ThemeProvider>
      </LocaleProvider>
    </KeyboardProvider>
  );
}
