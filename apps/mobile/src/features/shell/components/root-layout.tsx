import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '../../../shared/components/toast-host';
import { useLanguage } from '../../../shared/i18n/use-language';
import { useStoredData } from '../../../shared/runtime/runtime-context';
import { ColorSchemeContext, ThemeRoot } from '../../../shared/theme/theme-context';
import { useStackOptions } from '../../../shared/theme/use-stack-options';
import { useAppLifecycle } from '../lib/use-app-lifecycle';

export function RootLayout(): ReactElement {
  useAppLifecycle();
  const hasLanguage = useStoredData((data) => data.settings.language !== undefined);
  return (
    <KeyboardProvider>
      <LocaleProvider direction={useLanguage().direction}>
        <ThemeRoot>
          <StatusBar style={useContext(ColorSchemeContext) === 'dark' ? 'light' : 'dark'} />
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
      </LocaleProvider>
    </KeyboardProvider>
  );
}
