import { ApiError } from '../api/client';
import { t } from '../locales';

/** The server words its errors for people; anything else gets a general sentence. */
export function errorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : t('common.unexpectedError');
}
