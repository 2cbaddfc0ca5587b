import type { RequestHandler } from 'express';
import { rateLimit, type Options } from 'express-rate-limit';
import { AppError } from '../appError';
import { claimsOf } from './session';

const PER_MINUTE: Partial<Options> = {
  windowMs: 60_000,
  legacyHeaders: false,
  handler: (_req, res, next) => {
    res.setHeader('Retry-After', 60);
    next(new AppError(429, 'rate_limited'));
  },
};

export function limitPerUser(limit: number): RequestHandler {
  return rateLimit({ ...PER_MINUTE, limit, keyGenerator: (_req, res) => claimsOf(res).userId });
}

export function limitPerAddress(limit: number): RequestHandler {
  return rateLimit({ ...PER_MINUTE, limit });
}
