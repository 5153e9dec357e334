import { useRef, useState } from 'react';
import { playHaptic } from './haptics';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call made while another is pending is ignored, so a double tap submits once. */
  run: (...args: Arguments) => void;
  isPending: boolean;
  error: unknown;
  clearError: () => void;
}

export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Arguments> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();

  async function runOnce(args: Arguments): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await perform(...args);
    } catch (caughtError) {
      playHaptic('failure');
      setError(caughtError);
      onError?.(caughtError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runOnce(args), isPending, error, clearError: () => setError(undefined) };
}
