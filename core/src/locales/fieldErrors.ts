import type * as z from 'zod';
import type { ErrorCode, Translate } from './catalog';
import { en } from './en/index';

export function isErrorCode(text: string): text is ErrorCode {
  return Object.hasOwn(en.errors, text);
}

function describeIssue(issue: z.core.$ZodIssue, t: Translate): string {
  if (isErrorCode(issue.message)) {
    return t(`errors.${issue.message}`, issue.code === 'custom' ? issue.params : undefined);
  }
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'array') return t('errors.too_few_items', { limit });
    if (issue.origin !== 'string') return t('errors.number_too_small', { limit });
    return limit === 1 ? t('errors.required') : t('errors.text_too_short', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'array') return t('errors.too_many_items', { limit });
    return t(issue.origin === 'string' ? 'errors.text_too_long' : 'errors.number_too_large', {
      limit,
    });
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') return t('errors.invalid_email');
  if (issue.code === 'invalid_format' && issue.format === 'date') return t('errors.invalid_date');
  return t('errors.invalid_value');
}

/** The first message for each field, keyed by its dotted path. Forms and the server share it. */
export function fieldErrors(error: z.ZodError, t: Translate): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= describeIssue(issue, t);
  return fields;
}
