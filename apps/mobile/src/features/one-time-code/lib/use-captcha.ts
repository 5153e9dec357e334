import { useQuery } from '@tanstack/react-query';
import { useId, useState } from 'react';
import type { Schemas } from '../../../shared/api/api-types';
import { useIsOnline, useRuntime } from '../../../shared/runtime/runtime-context';

export interface CaptchaState {
  captcha: Schemas['Captcha'] | undefined;
  isLoading: boolean;
  error: unknown;
  /** Drops the current captcha; the next one loads while the hook is enabled. */
  replace: () => void;
}

export function useCaptcha(isEnabled: boolean, onReplace: () => void): CaptchaState {
  const { api } = useRuntime();
  const [generation, setGeneration] = useState(0);
  const query = useQuery({
    queryKey: ['captcha', useId(), generation],
    queryFn: () => api.createCaptcha(),
    enabled: useIsOnline() && isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });

  function replace(): void {
    setGeneration((previous) => previous + 1);
    onReplace();
  }

  return { captcha: query.data, isLoading: query.isFetching, error: query.error, replace };
}
