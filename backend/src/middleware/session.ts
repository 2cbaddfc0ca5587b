import type { RequestHandler, Response } from 'express';
import type { App } from '../app';
import { readToken, type SessionClaims } from '../services/sessions';

export function bearerToken(app: App): RequestHandler {
  return (req, res, next) => {
    const token = /^Bearer (.+)$/i.exec(req.headers.authorization ?? '')?.[1] ?? '';
    res.locals.claims = readToken(app, token);
    next();
  };
}

export function claimsOf(res: Response): SessionClaims {
  return res.locals.claims as SessionClaims;
}
