import path from 'node:path';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { AppProviders } from '../../src/features/shell/components/app-providers';
import { skipTime } from './clock';
import { phone } from './environment';
import { getDependencies, readStoredData, seedSettings } from './seed';

const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');
// Each round runs one link of a chain of effect, request, query notification and render.
const FLUSH_ROUND_COUNT = 6;

/** Runs `action`, then the promises, effects and immediate timers that follow from it. */
export async function runAndFlush(action: () => unknown): Promise<void> {
  await act(async () => void action());
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1)
    await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Starts the app on whatever the phone holds, as after an installation or a restart. */
export async function restartApp(initialUrl = '/'): Promise<void> {
  await cleanupAsync();
  const dependencies = getDependencies();
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppProviders dependencies={dependencies}>{children}</AppProviders>,
  });
  await runAndFlush(() => undefined);
}

/** Starts the app past its first run, in English unless a language is stored. */
export async function launchApp(initialUrl = '/'): Promise<void> {
  if (!(await readStoredData()).settings.language) await seedSettings({ language: 'en' });
  await restartApp(initialUrl);
}

/** Renders components inside the app's providers, without a router. */
export async function renderInApp(children: ReactNode): Promise<void> {
  render(<AppProviders dependencies={getDependencies()}>{children}</AppProviders>);
  await runAndFlush(() => undefined);
}

export function openLink(href: string): Promise<void> {
  return runAndFlush(() => router.navigate(href));
}

export function advanceTime(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTime(durationMs));
}

export function setAppState(appState: 'active' | 'inactive' | 'background'): Promise<void> {
  return runAndFlush(() => [...phone.appStateListeners].forEach((listener) => listener(appState)));
}

export async function suspendApp(durationMs: number): Promise<void> {
  await setAppState('background');
  skipTime(durationMs);
  await setAppState('active');
}

export function setOnline(isOnline: boolean): Promise<void> {
  phone.isOnline = isOnline;
  return runAndFlush(() => phone.networkListeners.forEach((listener) => listener({ isConnected: isOnline })));
}

export function scanQr(qrPayload: string): Promise<void> {
  const { onBarcodeScanned } = phone;
  if (!onBarcodeScanned) throw new Error('no camera preview is mounted');
  return runAndFlush(() => onBarcodeScanned({ data: qrPayload }));
}
