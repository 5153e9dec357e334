import type { Schemas } from '../../src/shared/api/api-types';
import type { FakeAuthority } from './authority';

const MAX_SUBSCRIPTION_COUNT = 50;

/** The part of `WebSocket` that the app uses. */
class FakeSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;
  requestNumbers: string[] = [];

  constructor(private readonly server: FakeEventServer) {}

  send(message: string): void {
    this.server.subscribe(this, JSON.parse(message));
  }

  close(): void {
    this.server.sockets.delete(this);
    this.onclose?.();
  }
}

/** `GET /events`. */
export class FakeEventServer {
  /** While false, every handshake fails. */
  isAvailable = true;
  readonly handshakeUrls: string[] = [];
  readonly sockets = new Set<FakeSocket>();

  constructor(private readonly authority: FakeAuthority) {
    authority.onStatusChange = (report) => {
      for (const socket of this.sockets) {
        if (socket.requestNumbers.includes(report.requestNumber))
          socket.onmessage?.({ data: JSON.stringify(report) });
      }
    };
  }

  openSocket(url: string): FakeSocket {
    const socket = new FakeSocket(this);
    this.handshakeUrls.push(url);
    this.sockets.add(socket);
    setTimeout(() => {
      if (!this.sockets.has(socket)) return;
      if (this.isAvailable) socket.onopen?.();
      else socket.close();
    });
    return socket;
  }

  subscribe(socket: FakeSocket, { requestNumbers }: Schemas['EventSubscription']): void {
    if (requestNumbers.length > MAX_SUBSCRIPTION_COUNT) return socket.close();
    socket.requestNumbers = requestNumbers;
    for (const requestNumber of requestNumbers) {
      const report = this.authority.findReport(requestNumber);
      if (report) socket.onmessage?.({ data: JSON.stringify(report) });
    }
  }

  closeSockets(): void {
    for (const socket of this.sockets) socket.close();
  }
}
