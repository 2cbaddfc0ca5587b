import type { ErrorBody } from '@evenhouse/core/contracts/errors';
import type { Translate } from '@evenhouse/core/locales/catalog';
import { fieldErrors } from '@evenhouse/core/locales/fieldErrors';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import * as z from 'zod';
import { AppError } from '../appError';
import { requestLanguage, translator } from '../services/translate';

interface LibraryError {
  message?: string;
  stack?: string;
  status?: number;
  limit?: number;
  code?: string;
  constraint?: string;
}

// PostgreSQL's codes for a lost connection, a deadlock, no resources, a closed database and a
// shutdown or timeout, then Node's for a network that is down.
const PASSING_CODE = /^(08|40|53|55000|57|ECONN|EPIPE|ETIMEDOUT|ENOENT|ENOTFOUND|EAI_AGAIN)/;
const PASSING_MESSAGE = /connection terminated|connection error|timeout exceeded/i;

function toAppError(error: unknown, log: Logger): AppError {
  if (error instanceof AppError) return error;
  const {
    message = '',
    stack,
    status = 500,
    limit = 0,
    code = '',
    constraint,
  } = error as LibraryError;
  if (status === 413) {
    const size = limit >= 1e6 ? `${Math.round(limit / 1e6)} MB` : `${Math.round(limit / 1e3)} kB`;
    return new AppError(413, 'too_large', { limit: size });
  }
  if (status < 500) return new AppError(status, status === 404 ? 'not_found' : 'malformed_request');
  if (constraint === 'net_is_exact') return new AppError(400, 'net_too_large');
  // Not the whole error: PostgreSQL's carries the values of the failing row.
  log.error({ code, stack }, 'request failed');
  const passing = PASSING_CODE.test(code) || PASSING_MESSAGE.test(message);
  return passing ? new AppError(503, 'unavailable') : new AppError(500, 'internal');
}

/** The reply to any failure, over HTTP or the socket. */
export function describeError(
  error: unknown,
  t: Translate,
  log: Logger,
): { status: number; body: ErrorBody } {
  if (error instanceof z.ZodError) {
    const fields = fieldErrors(error, t);
    return {
      status: 400,
      body: { code: 'invalid_request', message: t('errors.invalid_request'), fields },
    };
  }
  const { status, code, details, field } = toAppError(error, log);
  const message = t(`errors.${code}`, details as Record<string, string | number> | undefined);
  return {
    status,
    body: { code, message, fields: field ? { [field]: message } : undefined, details },
  };
}

export const errorHandler: ErrorRequestHandler = (error: unknown, req, res, next) => {
  if (res.headersSent) return next(error);
  const { status, body } = describeError(error, translator(requestLanguage(req)), req.log);
  res.status(status).json(body);
};
