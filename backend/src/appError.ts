import type { ErrorCode } from '@evenhouse/core/locales/catalog';

/** A refusal. `details` fill the message's placeholders and go to the caller. */
export class AppError extends Error {
  /** The form field beside which the message belongs. */
  field?: string;

  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details?: Record<string, unknown>,
  ) {
    super(code);
  }

  onField(field: string): this {
    this.field = field;
    return this;
  }
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new AppError(404, 'not_found');
  return row;
}

export function assertVersion(current: { version: number }, version: number): void {
  if (current.version !== version) throw new AppError(409, 'stale_version', { current });
}
