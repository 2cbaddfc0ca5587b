import type { Access } from '@evenhouse/core/contracts/endpoint';
import { idField } from '@evenhouse/core/contracts/fields';
import type { RequestHandler } from 'express';
import type { App } from '../app';
import { AppError } from '../appError';
import { confirmSession } from '../services/sessions';
import { claimsOf } from './session';

const ID_PARAM = /^id$|Id$/;

export const checkPathParams: RequestHandler<Record<string, string>> = (req, _res, next) => {
  for (const [name, value] of Object.entries(req.params)) {
    const checked = ID_PARAM.test(name) ? idField.safeParse(value).data : value;
    if (checked === undefined || checked.includes('\0')) throw new AppError(404, 'not_found');
    req.params[name] = checked;
  }
  next();
};

export function requireAccess(
  app: App,
  access: Exclude<Access, 'public'>,
): RequestHandler<Record<string, string>> {
  const needsMembership = access === 'member' || access === 'admin';
  return async (req, res, next) => {
    const { role, isEditor } = await confirmSession(
      app,
      claimsOf(res).sessionId,
      req.params.houseId,
    );
    if (needsMembership && role === null) throw new AppError(404, 'house_not_found');
    if (access === 'admin' && role !== 'admin') throw new AppError(403, 'admin_only');
    if (access === 'editor' && !isEditor) throw new AppError(403, 'forbidden');
    next();
  };
}
