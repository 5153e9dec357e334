import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import type { Runtime } from '../../../shared/runtime/runtime';
import { useRuntime } from '../../../shared/runtime/runtime-context';
import { purgeShareFiles } from '../../files/lib/purge-share-files';

const AUTO_LOCK_MS = 60_000;

/** Returns a function that reports whether `AUTO_LOCK_MS` has passed since this call. */
function startAutoLockTimer(): () => boolean {
  // The wall clock can be moved, and the monotonic clock stops in deep sleep, so both count.
  const wallStart = Date.now();
  const monotonicStart = performance.now();
  return () => Math.max(Math.abs(Date.now() - wallStart), performance.now() - monotonicStart) >= AUTO_LOCK_MS;
}

function applyNetworkState({ session }: Runtime, networkState: NetworkState): void {
  // `isInternetReachable` is false on slow networks that still work, so only a missing link counts.
  session.setState({ isOnline: networkState.isConnected !== false });
}

/** Runs at launch and on resume. A failure changes nothing, and the next resume tries again. */
function synchronizeWithDevice(runtime: Runtime): void {
  void Promise.allSettled([
    getNetworkStateAsync().then((networkState) => applyNetworkState(runtime, networkState)),
    purgeShareFiles(runtime),
  ]);
}

/** Tracks connectivity and the foreground state, auto-locks, and purges expired files. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();
  useEffect(() => {
    let hasAutoLockElapsed: (() => boolean) | undefined;
    synchronizeWithDevice(runtime);
    const subscriptions = [
      addNetworkStateListener((networkState) => applyNetworkState(runtime, networkState)),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          if (hasAutoLockElapsed?.()) runtime.pinStore.lock();
          hasAutoLockElapsed = undefined;
          synchronizeWithDevice(runtime);
        } else if (appState === 'background') {
          hasAutoLockElapsed ??= startAutoLockTimer();
        }
        runtime.session.setState({ isInForeground: appState === 'active' });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [runtime]);
}
