import { DomainError, LIMITS, type ErrorCode } from '@lidmark/domain';
import { NetworkError } from '../services/api/Api';
import { StorageError } from '../services/storage/versionedJson';

const MESSAGE_BY_ERROR_CODE: Record<ErrorCode, string> = {
  invalid_request: 'Some of the details aren’t right. Check them and try again.',
  invalid_reset_code: 'That code is wrong or has run out. Check the e-mail or ask for a new one.',
  wrong_password: 'That isn’t your current password.',
  invalid_credentials: 'The e-mail or password is wrong.',
  unauthenticated: 'You’ve been signed out. Sign in again to carry on.',
  disabled: 'Account disabled, contact your administrator',
  forbidden: 'You don’t have permission for that. Ask a manager.',
  password_change_required: 'Choose a new password first.',
  site_forbidden: 'You no longer have access to that site.',
  not_found: 'It has been removed, or was never saved.',
  already_exists: 'Someone has already added it.',
  batch_closed: 'The batch had already been finished.',
  batch_expired: 'The batch is past its use-by.',
  catalog_changed: 'The catalog has changed in the meantime. Review the file again.',
  email_taken: 'Someone already uses that e-mail address.',
  last_administrator: 'There must be at least one active administrator.',
  list_full: `A list holds up to ${LIMITS.linesPerShoppingList} items. Start a new list.`,
  unit_in_use: 'The unit can’t change to that while the item is in stock.',
  use_by_passed: 'Its final use-by has passed, so it can’t get a new date.',
  payload_too_large: 'That is too large to send.',
  unsupported_media_type: 'That kind of file can’t be used here.',
  expiry_in_past: 'The use-by has already passed.',
  expiry_too_late: 'Only a manager can set a later use-by.',
  invalid_file: 'The file can’t be read.',
  note_required: 'A failed check needs a note saying what you did.',
  stage_not_allowed: 'That can’t be done to this batch.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  server_error: 'Something went wrong on the server. Try again.',
  unavailable: 'The server is busy. Try again in a moment.',
};

export function describeErrorCode(code: ErrorCode): string {
  return MESSAGE_BY_ERROR_CODE[code];
}

/** Returns what happened in the user's words, never a code or a technical message. */
export function describeError(error: unknown): string {
  if (error instanceof DomainError) return describeErrorCode(error.code);
  if (error instanceof NetworkError) return 'No connection. Check the Wi-Fi and try again.';
  if (error instanceof StorageError) {
    return 'Not saved: this phone’s storage is full. Free some space and try again.';
  }
  return 'Something went wrong. Try again.';
}
