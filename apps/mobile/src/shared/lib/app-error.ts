import type { components } from '../api/schema.gen';

export type ServerErrorCode = components['schemas']['ErrorCode'];
export type ClientErrorCode = 'offline' | 'timeout' | 'unreachable' | 'storage' | 'profile_limit' | 'unknown';

/** Every code has a text in the catalogue's `errors` section. */
export type ErrorCode = ServerErrorCode | ClientErrorCode;

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** A coded response from the server. A newer server can send a `code` that this release lacks. */
export class ApiError extends AppError {
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ServerErrorCode, message: string, retryAfterSeconds?: number) {
    super(code, message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

const TRANSIENT_CODES: ErrorCode[] = [
  'timeout',
  'unreachable',
  'storage',
  'unknown',
  'authority_unavailable',
  'mail_unavailable',
  'service_unavailable',
  'internal_error',
];

/** Reports whether sending the same request again can succeed. */
export function isTransientError(error: unknown): boolean {
  return error instanceof Error && TRANSIENT_CODES.includes(getErrorCode(error));
}
