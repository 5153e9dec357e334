import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useCanSynchronize, useRuntime, useStoredData } from '../../../shared/runtime/runtime-context';
import { applyStatusReports, isRequestOpen } from '../lib/requests';
import { subscribeToStatuses } from '../lib/status-stream';

// The server's limit for one connection; older open requests update on pull to refresh.
const MAX_SUBSCRIPTION_COUNT = 50;

/** Holds the status WebSocket open while the app is in front, online, and has an open request. */
export function LiveStatusSync(): null {
  const runtime = useRuntime();
  const canConnect = useCanSynchronize();
  const requestNumbers = useStoredData(
    useShallow(({ requests }) =>
      requests
        .filter(isRequestOpen)
        .slice(-MAX_SUBSCRIPTION_COUNT)
        .map(({ requestNumber }) => requestNumber),
    ),
  );

  useEffect(() => {
    if (!canConnect || requestNumbers.length === 0) return;
    return subscribeToStatuses(runtime.api.getEventsUrl(), { requestNumbers }, (report) => {
      // The server sends the report again on the next connection, so a failed write loses nothing.
      applyStatusReports(runtime, [report]).catch(() => undefined);
    });
  }, [canConnect, requestNumbers, runtime]);
  return null;
}
