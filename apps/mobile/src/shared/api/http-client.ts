import axios, {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { ApiError, AppError } from '../lib/app-error';
import type { Schemas } from './api-types';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  isOnline: () => boolean;
  /** Receives each `Date` header, with the phone time at which its request was sent. */
  onServerTime: (serverTimeMs: number, requestTimeMs: number) => Promise<void>;
}

/** The error body of a file request arrives as bytes, and a proxy's error body is not JSON. */
function parseErrorBody(data: unknown): Partial<Schemas['Error']> | null | undefined {
  try {
    const body = data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data;
    return typeof body === 'string' ? JSON.parse(body) : (body as Schemas['Error']);
  } catch {
    return undefined;
  }
}

function convertError(error: AxiosError, elapsedMs: number): AppError {
  const { response } = error;
  if (!response?.status) {
    // Android reports an elapsed timeout as a plain network error.
    const isTimeout = error.code === AxiosError.ETIMEDOUT || elapsedMs >= REQUEST_TIMEOUT_MS;
    return new AppError(isTimeout ? 'timeout' : 'unreachable', error.message);
  }

  const body = parseErrorBody(response.data);
  if (!body?.code)
    return new AppError('unknown', `response with status=${response.status} has no error code`);
  return new ApiError(body.code, body.message ?? '', Number(response.headers['retry-after']) || undefined);
}

/** Creates the app's only axios instance. It rejects with an `AppError`, and never queues or retries. */
export function createHttpClient({
  apiUrl,
  adapter,
  isOnline,
  onServerTime,
}: HttpClientOptions): AxiosInstance {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });

  const requestTimes = new WeakMap<object, number>();

  function getRequestTimeMs(config: object | undefined): number {
    return (config && requestTimes.get(config)) ?? Date.now();
  }

  async function reportServerTime({ config, headers }: AxiosResponse): Promise<void> {
    const serverTimeMs = Date.parse(String(headers.date));
    if (!Number.isNaN(serverTimeMs)) await onServerTime(serverTimeMs, getRequestTimeMs(config));
  }

  client.interceptors.request.use((config) => {
    if (!isOnline())
      throw new AppError('offline', `request to ${config.url} was not sent: the phone is offline`);
    requestTimes.set(config, Date.now());
    return config;
  });
  client.interceptors.response.use(
    async (response) => {
      await reportServerTime(response);
      return response;
    },
    async (error: unknown) => {
      if (!isAxiosError(error)) throw error;
      if (error.response) await reportServerTime(error.response);
      throw convertError(error, Date.now() - getRequestTimeMs(error.config));
    },
  );
  return client;
}
