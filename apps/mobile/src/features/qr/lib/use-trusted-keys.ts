import { useQuery } from '@tanstack/react-query';
import type { Schemas } from '../../../shared/api/api-types';
import type { Runtime } from '../../../shared/runtime/runtime';
import { useCanSynchronize, useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';

async function downloadTrustedKeys({ api, store }: Runtime): Promise<Schemas['Jwk'][]> {
  const { keys } = await api.getTrustedKeys();
  if (!Array.isArray(keys)) throw new Error('GET /keys returned no keys array');
  if (JSON.stringify(keys) !== JSON.stringify(store.getData().settings.trustedKeys))
    await store.updateSettings({ trustedKeys: keys });
  return keys;
}

/** Downloads the keys in the background on mount, resume and reconnect, once they are older than `maxAgeMs`. */
export function useTrustedKeyDownload(maxAgeMs: number): void {
  const runtime = useRuntime();
  const enabled = useCanSynchronize();
  useQuery({
    queryKey: ['trustedKeys'],
    queryFn: () => downloadTrustedKeys(runtime),
    enabled,
    staleTime: maxAgeMs,
  });
}

export function useTrustedKeys(): Schemas['Jwk'][] {
  const { initialTrustedKeys } = useRuntime();
  return useStoredData((data) => data.settings.trustedKeys) ?? initialTrustedKeys;
}
