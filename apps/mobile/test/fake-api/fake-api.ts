import { AxiosError, type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { Schemas } from '../../src/shared/api/api-types';
import { FakeBackend } from './backend';
import { createRoutes, FileResponse, type RouteRequest } from './routes';
import { ServerError } from './server-error';

export const API_URL = 'https://api.example.org';

export interface Call {
  /** For example, `POST /service/reprint`. */
  route: string;
  input: unknown;
  token: string | undefined;
}

interface Reply {
  status: number;
  content: string;
  headers?: Record<string, string | undefined>;
}

type Fault = { kind: 'fail' | 'dropRequest' | 'loseResponse' } | { kind: 'reply'; reply: Reply };

function buildErrorReply({ status, code, message, retryAfterMs }: ServerError): Reply {
  const retryAfter = retryAfterMs === undefined ? undefined : String(Math.ceil(retryAfterMs / 1000));
  return { status, content: JSON.stringify({ code, message }), headers: { 'retry-after': retryAfter } };
}

function wait(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The server's API in memory, as an axios adapter. A `routePrefix` of '' selects every route. */
export class FakeApi extends FakeBackend {
  readonly calls: Call[] = [];
  maxConcurrentCallCount = 0;
  private concurrentCallCount = 0;
  private readonly routes = createRoutes(this);
  private readonly faults: { routePrefix: string; fault: Fault }[] = [];
  private readonly delays = new Map<string, number>();

  readonly adapter: AxiosAdapter = async (config) => {
    this.maxConcurrentCallCount = Math.max(this.maxConcurrentCallCount, ++this.concurrentCallCount);
    try {
      return await this.handleRequest(config);
    } finally {
      this.concurrentCallCount -= 1;
    }
  };

  getCalls(routePrefix: string): Call[] {
    return this.calls.filter(({ route }) => route.startsWith(routePrefix));
  }

  /** Handles each matching request at once, and delivers its response after `delayMs`. */
  delayResponses(routePrefix: string, delayMs: number): void {
    this.delays.set(routePrefix, delayMs);
  }

  /** The next matching request cannot connect. */
  failNext(routePrefix: string): void {
    this.faults.push({ routePrefix, fault: { kind: 'fail' } });
  }

  /** The next matching request has no effect, and times out. */
  dropNextRequest(routePrefix: string): void {
    this.faults.push({ routePrefix, fault: { kind: 'dropRequest' } });
  }

  /** The next matching request takes effect, and times out. */
  loseNextResponse(routePrefix: string): void {
    this.faults.push({ routePrefix, fault: { kind: 'loseResponse' } });
  }

  refuseNext(routePrefix: string, code: Schemas['ErrorCode'], retryAfterMs?: number): void {
    this.replaceNextResponse(routePrefix, buildErrorReply(new ServerError(code, retryAfterMs)));
  }

  /** The next matching request has no effect, and gets `reply`, as from a proxy. */
  replaceNextResponse(routePrefix: string, reply: Reply): void {
    this.faults.push({ routePrefix, fault: { kind: 'reply', reply } });
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const call: Call = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      input: config.data ? JSON.parse(config.data) : config.params,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.calls.push(call);
    const fault = this.takeFault(call.route);
    if (fault?.kind === 'fail') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (fault?.kind === 'dropRequest') return this.timeOut(config);

    const reply = fault?.kind === 'reply' ? fault.reply : this.runRoute(call);
    const response = this.buildResponse(reply, config);
    const [, delayMs = 0] = [...this.delays].find(([prefix]) => call.route.startsWith(prefix)) ?? [];
    if (fault?.kind === 'loseResponse' || delayMs >= (config.timeout || Infinity))
      return this.timeOut(config);
    if (delayMs > 0) await wait(delayMs);
    if (reply.status < 400) return response;
    throw new AxiosError(`status ${reply.status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
  }

  private takeFault(route: string): Fault | undefined {
    const index = this.faults.findIndex(({ routePrefix }) => route.startsWith(routePrefix));
    return index === -1 ? undefined : this.faults.splice(index, 1)[0]?.fault;
  }

  /** Rejects as the XHR adapter of axios does. Without a timeout in `config`, it never settles. */
  private async timeOut(config: InternalAxiosRequestConfig): Promise<never> {
    await (config.timeout ? wait(config.timeout) : new Promise(() => undefined));
    const code = config.transitional?.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
    throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, code, config);
  }

  private runRoute({ route, input, token }: Call): Reply {
    try {
      for (const [pattern, handleRoute] of Object.entries(this.routes)) {
        const match = new RegExp(`^${pattern.replace('{}', '([^/]+)')}$`).exec(route);
        if (!match) continue;
        const result = handleRoute({ input, token, pathParameter: match[1] ?? '' } as RouteRequest);
        if (result instanceof FileResponse)
          return {
            status: 200,
            content: result.content,
            headers: { 'x-request-number': result.requestNumber },
          };
        return result ? { status: 200, content: JSON.stringify(result) } : { status: 204, content: '' };
      }
      throw new ServerError('not_found');
    } catch (error) {
      if (error instanceof ServerError) return buildErrorReply(error);
      throw error;
    }
  }

  private buildResponse(
    { status, content, headers }: Reply,
    config: InternalAxiosRequestConfig,
  ): AxiosResponse {
    return {
      status,
      statusText: '',
      config,
      headers: { date: new Date(this.getTimeMs()).toUTCString(), ...headers },
      data: config.responseType === 'arraybuffer' ? Uint8Array.from(Buffer.from(content)).buffer : content,
    };
  }
}
