import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useContext, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { activateLanguage, createI18n } from '../../../shared/i18n/i18n';
import { launchRuntime, type AppDependencies, type Runtime } from '../../../shared/runtime/runtime';
import { RuntimeContext, useStoredData } from '../../../shared/runtime/runtime-context';
import { eraseDevice } from '../../../shared/storage/open-database';
import { ColorSchemeContext } from '../../../shared/theme/theme-context';
import { LaunchFailureScreen } from '../screens/launch-failure-screen';

/** Overrides the system's colour scheme with the stored preference. */
function ColorSchemeProvider({ children }: PropsWithChildren): ReactElement {
  const systemScheme = useContext(ColorSchemeContext);
  const preference = useStoredData((data) => data.settings.theme);
  return (
    <ColorSchemeContext value={preference === 'system' ? systemScheme : preference}>
      {children}
    </ColorSchemeContext>
  );
}

/** Opens the local data under the splash screen, then provides it to `children`. */
export function AppProviders({
  dependencies,
  children,
}: PropsWithChildren<{ dependencies: AppDependencies }>): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [i18n] = useState(createI18n);
  const [launchResult, setLaunchResult] = useState<Runtime | 'failed'>();

  useEffect(() => {
    if (launchResult) {
      SplashScreen.hide();
      return;
    }
    launchRuntime(dependencies, i18n).then(setLaunchResult, async () => {
      if (!i18n.language) await activateLanguage(i18n, 'en');
      setLaunchResult('failed');
    });
  }, [dependencies, i18n, launchResult]);

  async function eraseAndRelaunch(): Promise<void> {
    await eraseDevice(dependencies.device);
    setLaunchResult(undefined);
  }

  if (!launchResult) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={systemScheme}>
        {launchResult === 'failed' ? (
          <LaunchFailureScreen onRetry={() => setLaunchResult(undefined)} onErase={eraseAndRelaunch} />
        ) : (
          <RuntimeContext value={launchResult}>
            <QueryClientProvider client={launchResult.queryClient}>
              <ColorSchemeProvider>{children}</ColorSchemeProvider>
            </QueryClientProvider>
          </RuntimeContext>
        )}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
