import { useQuery } from '@tanstack/react-query';
import type { PermissionResponse } from 'expo';
import { useRuntime, useSession } from './runtime-context';
import { useToastAction } from './use-toast';

export interface PermissionSource {
  name: string;
  get: () => Promise<PermissionResponse>;
  request: () => Promise<PermissionResponse>;
}

export interface Permission {
  status: 'loading' | 'notAsked' | 'granted' | 'denied';
  canAskAgain: boolean;
  request: () => void;
  openSettings: () => void;
}

function getStatus(response: PermissionResponse | undefined): Permission['status'] {
  if (response?.granted) return 'granted';
  return response?.status === 'denied' ? 'denied' : 'notAsked';
}

/** Reads the permission again on resume, because the user can change it in the system settings. */
export function usePermission({ name, get, request }: PermissionSource): Permission {
  const { device, queryClient } = useRuntime();
  const queryKey = ['permission', name];
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => get(),
    enabled: useSession((session) => session.isInForeground),
    gcTime: 0,
  });
  const prompt = useToastAction(async () => queryClient.setQueryData(queryKey, await request()));
  const settings = useToastAction(() => device.openSettings());
  return {
    status: isPending ? 'loading' : getStatus(data),
    canAskAgain: data?.canAskAgain ?? true,
    request: prompt.run,
    openSettings: settings.run,
  };
}
