import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PinState } from '../storage/pin-store';
import type { StoredData } from '../storage/records';
import type { Runtime, SessionState } from './runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useStoredData<Value>(select: (data: StoredData) => Value): Value {
  return useStore(useRuntime().store.state, select);
}

export function useSession<Value>(select: (session: SessionState) => Value): Value {
  return useStore(useRuntime().session, select);
}

export function usePinState<Value>(select: (pinState: PinState) => Value): Value {
  return useStore(useRuntime().pinStore.state, select);
}

export function useIsOnline(): boolean {
  return useSession((session) => session.isOnline);
}

/** Background downloads and the status socket run only while this is true. */
export function useCanSynchronize(): boolean {
  return useSession(({ isOnline, isInForeground }) => isOnline && isInForeground);
}

/** Server time minus phone time. */
export function useClockOffsetMs(): number {
  return useStoredData((data) => data.settings.clockOffsetMs);
}

/** Converts a timestamp from the server to milliseconds on the phone's clock; 0 when it is absent. */
export function usePhoneTimeMs(serverTime: string | undefined): number {
  const clockOffsetMs = useClockOffsetMs();
  return serverTime ? Date.parse(serverTime) - clockOffsetMs : 0;
}
