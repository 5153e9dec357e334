import { getErrorCode, isTransientError } from '../lib/app-error';
import { playHaptic } from '../lib/haptics';
import { useAction, type Action } from '../lib/use-action';
import { useErrorMessage } from '../lib/use-error-message';
import { useRuntime } from './runtime-context';

interface ToastActions {
  showSuccess: (message: string) => void;
  showError: (error: unknown) => void;
}

export function useToast(): ToastActions {
  const { session } = useRuntime();
  const getErrorMessage = useErrorMessage();
  return {
    showSuccess: (message) => {
      playHaptic('success');
      session.setState({ toast: { message, tone: 'success' } });
    },
    showError: (error) => {
      const tone = getErrorCode(error) === 'offline' ? 'warning' : 'danger';
      session.setState({ toast: { message: getErrorMessage(error), tone } });
    },
  };
}

/** An action whose failure appears as a toast, for controls with no room for an inline error. */
export function useToastAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  return useAction(perform, useToast().showError);
}

/** Like `useToastAction`, but leaves a transient failure for a `RetryNotice` to show. */
export function useRetryableAction(perform: () => Promise<unknown>): Action<[]> {
  const { showError } = useToast();
  return useAction(perform, (error) => {
    if (!isTransientError(error)) showError(error);
  });
}
