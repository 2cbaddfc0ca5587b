import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import express, { type RequestHandler } from 'express';
import { AppError } from '../appError';

const MAX_JSON_BYTES = 200_000;

export function readBody({ body, rawBody }: Endpoint): RequestHandler[] {
  if (body) return [express.json({ limit: MAX_JSON_BYTES })];
  if (!rawBody) return [];
  const refuseOtherTypes: RequestHandler = (req, _res, next) => {
    if (req.is([...rawBody.contentTypes]) === false) {
      throw new AppError(415, 'unsupported_type', { types: rawBody.contentTypes.join(', ') });
    }
    next();
  };
  return [refuseOtherTypes, express.raw({ type: () => true, limit: rawBody.maxBytes })];
}
