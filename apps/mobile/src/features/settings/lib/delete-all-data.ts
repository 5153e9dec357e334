import type { Runtime } from '../../../shared/runtime/runtime';
import { revokeRegistrations } from '../../profiles/lib/delete-profiles';

export async function deleteAllData(runtime: Runtime): Promise<void> {
  const { store, pinStore, queryClient } = runtime;
  const { profiles } = store.getData();
  await store.erase();
  revokeRegistrations(runtime, profiles);
  await pinStore.clearPin();
  queryClient.clear();
}
