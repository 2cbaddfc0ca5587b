import { t } from '../locales';

/** The server words its errors for people; anything else gets a general sentence. */
export function errorMessage(error: unknown): string {
  return error instanceof Error && 'status' in error ? error.message : t('common.unexpectedError');
}
