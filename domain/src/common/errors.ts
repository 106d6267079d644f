import { z } from 'zod';

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_reset_code: 400,
  wrong_password: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  disabled: 403,
  forbidden: 403,
  password_change_required: 403,
  site_forbidden: 403,
  not_found: 404,
  already_exists: 409,
  batch_closed: 409,
  batch_expired: 409,
  catalog_changed: 409,
  email_taken: 409,
  last_administrator: 409,
  list_full: 409,
  unit_in_use: 409,
  use_by_passed: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  expiry_in_past: 422,
  expiry_too_late: 422,
  invalid_file: 422,
  note_required: 422,
  stage_not_allowed: 422,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorCodeSchema = z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]);
export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });

/** A refusal with a stable `code`. `message` is for logs; the app maps `code` to user text. */
export class DomainError extends Error {
  override readonly name = 'DomainError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is DomainError {
  return error instanceof DomainError && codes.includes(error.code);
}
