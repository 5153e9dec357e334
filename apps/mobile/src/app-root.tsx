import './shared/theme/global.css';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactElement } from 'react';
import { AppProviders } from './features/shell/components/app-providers';
import type { AppDependencies } from './shared/runtime/runtime';

// One constant element, because re-rendering ExpoRoot remounts every screen.
const ROUTES = <ExpoRoot context={require.context('./app')} />;

/** Builds the component that an entry point registers. `Frame` wraps the routes, inside the providers. */
export function createAppRoot(
  dependencies: AppDependencies,
  Frame: ComponentType<PropsWithChildren> = Fragment,
): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  return function AppRoot(): ReactElement {
    return (
      <AppProviders dependencies={dependencies}>
        <Frame>{ROUTES}</Frame>
      </AppProviders>
    );
  };
}
