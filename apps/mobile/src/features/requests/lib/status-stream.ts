import type { Schemas } from '../../../shared/api/api-types';

const INITIAL_RECONNECT_MS = 1000;
const MAX_RECONNECT_MS = 60_000;

function parseReport(data: string): Schemas['StatusReport'] | undefined {
  try {
    const report = JSON.parse(data);
    return Array.isArray(report.history) ? report : undefined;
  } catch {
    return undefined;
  }
}

/** Keeps a subscription open, reconnecting with exponential backoff. Returns a function that ends it. */
export function subscribeToStatuses(
  url: string,
  subscription: Schemas['EventSubscription'],
  onReport: (report: Schemas['StatusReport']) => void,
): () => void {
  let socket: WebSocket;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectMs = INITIAL_RECONNECT_MS;

  function openSocket(): void {
    socket = new WebSocket(url);
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = ({ data }) => {
      reconnectMs = INITIAL_RECONNECT_MS;
      const report = parseReport(data);
      if (report) onReport(report);
    };
    socket.onclose = () => {
      reconnectTimeout = setTimeout(openSocket, reconnectMs);
      reconnectMs = Math.min(2 * reconnectMs, MAX_RECONNECT_MS);
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onclose = null;
    socket.close();
  };
}
