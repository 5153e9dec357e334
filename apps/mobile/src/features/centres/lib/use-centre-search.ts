import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useIsOnline, useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import type { CentreCache, CentreOrigin } from '../../../shared/storage/records';
import { filterCentres, listCentres, searchCentres, type ListedCentre } from './centres';

const FILTER_DEBOUNCE_MS = 350;

export interface CentreSearch {
  centres: ListedCentre[] | undefined;
  /** Present when `centres` comes from the last search instead of this one. */
  cache: CentreCache | undefined;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), FILTER_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}

/** The filter narrows the loaded list at once, while the server looks for matches farther away. */
export function useCentreSearch(origin: CentreOrigin | undefined, nameFilter: string): CentreSearch {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const storedCache = useStoredData((data) => data.centreCache);
  const name = useDebouncedValue(nameFilter.trim());
  const query = useQuery({
    queryKey: ['centres', origin, name],
    queryFn: origin && isOnline ? () => searchCentres(runtime, origin, name) : skipToken,
    placeholderData: (previousData, previousQuery) =>
      JSON.stringify(previousQuery?.queryKey[1]) === JSON.stringify(origin) ? previousData : undefined,
    gcTime: 0,
  });

  const cache = !isOnline || query.error ? storedCache : undefined;
  const centres = cache ? listCentres(cache.origin, cache.centres) : query.data;
  return {
    centres: centres && filterCentres(centres, nameFilter),
    cache,
    isLoading: query.isFetching || (origin !== undefined && isOnline && name !== nameFilter.trim()),
    error: query.error,
    retry: () => void query.refetch(),
  };
}
