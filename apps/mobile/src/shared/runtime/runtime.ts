import { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';
import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';
import { ApiClient } from '../api/api-client';
import type { Schemas } from '../api/api-types';
import { HolderSessions } from '../api/holder-sessions';
import { createHttpClient } from '../api/http-client';
import type { DeviceServices } from '../device/device-services';
import { activateLanguage } from '../i18n/i18n';
import { LocalStore } from '../storage/local-store';
import { PinStore } from '../storage/pin-store';
import type { Tone } from '../theme/colors';

// The Date header has a resolution of one second, and a smaller error changes no TOTP result.
const CLOCK_TOLERANCE_MS = 5000;

/** What an entry point passes to the app root. */
export interface AppDependencies {
  device: DeviceServices;
  apiUrl: string;
  /** Verifies QR codes until the first `GET /keys` response. */
  initialTrustedKeys: Schemas['Jwk'][];
  httpAdapter?: AxiosAdapter;
}

export interface Toast {
  message: string;
  tone: Tone;
}

export interface SessionState {
  isOnline: boolean;
  isInForeground: boolean;
  toast: Toast | undefined;
}

/** The long-lived objects of one launch. */
export interface Runtime {
  device: DeviceServices;
  initialTrustedKeys: Schemas['Jwk'][];
  store: LocalStore;
  pinStore: PinStore;
  session: StoreApi<SessionState>;
  api: ApiClient;
  queryClient: QueryClient;
}

function createApiClient(
  { apiUrl, httpAdapter }: AppDependencies,
  store: LocalStore,
  session: StoreApi<SessionState>,
): ApiClient {
  async function saveClockOffset(serverTimeMs: number, requestTimeMs: number): Promise<void> {
    const storedOffsetMs = store.getData().settings.clockOffsetMs;
    // The server read its clock at some time since the request, which is minutes ago if the app was
    // suspended. The measurement is the offset in that range that is closest to the stored one.
    const measuredOffsetMs = Math.min(
      Math.max(storedOffsetMs, serverTimeMs - Date.now()),
      serverTimeMs - requestTimeMs,
    );
    if (Math.abs(measuredOffsetMs - storedOffsetMs) < CLOCK_TOLERANCE_MS) return;
    const clockOffsetMs =
      Math.abs(measuredOffsetMs) < CLOCK_TOLERANCE_MS ? 0 : Math.round(measuredOffsetMs / 1000) * 1000;
    // A full disk must not fail the response; the next response tries again.
    await store.updateSettings({ clockOffsetMs }).catch(() => undefined);
  }

  function markRevoked(registrationId: string): Promise<void> {
    return store.update(({ profiles }) => ({
      profiles: profiles.map((profile) =>
        profile.registrationId === registrationId ? { ...profile, isRevoked: true } : profile,
      ),
    }));
  }

  const http = createHttpClient({
    apiUrl,
    adapter: httpAdapter,
    isOnline: () => session.getState().isOnline,
    onServerTime: saveClockOffset,
  });
  return new ApiClient(http, new HolderSessions(http, markRevoked));
}

/** Opens the local data. It makes no network call, so a launch never waits on one. */
export async function launchRuntime(dependencies: AppDependencies, i18nInstance: i18n): Promise<Runtime> {
  const { device, initialTrustedKeys } = dependencies;
  const store = await LocalStore.open(device);
  const { settings, profiles } = store.getData();
  const [pinStore] = await Promise.all([
    PinStore.open(device),
    activateLanguage(i18nInstance, settings.language ?? 'en'),
  ]);
  // A PIN without a profile remains when the first registration or the last deletion was interrupted.
  if (profiles.length === 0 && pinStore.state.getState().record) await pinStore.clearPin();
  if (profiles.length > 0 && !pinStore.state.getState().record)
    throw new Error(`no PIN record is stored for profileCount=${profiles.length}`);

  const session = createStore<SessionState>(() => ({
    isOnline: true,
    isInForeground: true,
    toast: undefined,
  }));
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, refetchOnWindowFocus: false, networkMode: 'always' } },
  });
  return {
    device,
    initialTrustedKeys,
    store,
    pinStore,
    session,
    queryClient,
    api: createApiClient(dependencies, store, session),
  };
}
