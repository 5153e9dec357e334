import type { Schemas } from '../../src/shared/api/api-types';

const STATUS_BY_CODE: Record<Schemas['ErrorCode'], number> = {
  invalid_request: 400,
  invalid_number: 400,
  invalid_captcha: 400,
  invalid_otp: 400,
  otp_expired: 400,
  invalid_virtual_id: 400,
  invalid_token: 401,
  registration_revoked: 401,
  number_locked: 403,
  number_deactivated: 403,
  totp_not_allowed: 403,
  number_not_found: 404,
  request_not_found: 404,
  not_found: 404,
  no_registered_mobile: 409,
  totp_consumed: 409,
  mobile_mismatch: 409,
  invalid_lock_transition: 409,
  preset_unavailable: 409,
  request_too_large: 413,
  otp_blocked: 429,
  rate_limited: 429,
  internal_error: 500,
  authority_unavailable: 503,
  mail_unavailable: 503,
  service_unavailable: 503,
};

/** The `message` of every error response. The app must never show it. */
export const SERVER_MESSAGE = 'technical message for developers';

export class ServerError extends Error {
  readonly status: number;

  constructor(
    readonly code: Schemas['ErrorCode'],
    readonly retryAfterMs?: number,
  ) {
    super(SERVER_MESSAGE);
    // A test can pass a code that only a newer server has.
    this.status = STATUS_BY_CODE[code] ?? 400;
  }
}
