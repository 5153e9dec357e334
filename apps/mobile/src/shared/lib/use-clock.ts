import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const SECOND_MS = 1000;

/** Ticks on each whole second, and on return to the foreground, where timers were suspended. */
function subscribeToTicks(onTick: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(
      () => {
        scheduleTick();
        onTick();
      },
      SECOND_MS - (Date.now() % SECOND_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Derives a primitive from the clock. The caller re-renders only when that value changes. */
export function useTimeSelector<Value extends number | string | boolean>(
  select: (currentTimeMs: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => select(Math.floor(Date.now() / SECOND_MS) * SECOND_MS));
}

export function useRemainingSeconds(deadlineMs: number): number {
  return useTimeSelector((currentTimeMs) =>
    Math.max(0, Math.floor((deadlineMs - currentTimeMs) / SECOND_MS)),
  );
}

export function useIsBefore(deadlineMs: number): boolean {
  return useTimeSelector((currentTimeMs) => currentTimeMs + SECOND_MS <= deadlineMs);
}
