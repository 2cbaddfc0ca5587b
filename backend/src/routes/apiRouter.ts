import { Router, type RequestHandler } from 'express';
import type { App } from '../app';
import { AppError } from '../appError';
import { checkPathParams, requireAccess } from '../middleware/access';
import { readBody } from '../middleware/body';
import { limitPerAddress, limitPerUser } from '../middleware/limits';
import { bearerToken, claimsOf } from '../middleware/session';
import { requireAdmin, writeHouse, type HouseCaller, type HouseTx } from '../services/writeHouse';
import { allRoutes } from './index';
import type { Route } from './route';

function answer(app: App, { endpoint, handle }: Route): RequestHandler {
  return async (req, res) => {
    const caller = { ...claimsOf(res), houseId: req.params.houseId } as HouseCaller;
    const write = <Result>(change: (tx: HouseTx) => Promise<Result>): Promise<Result> =>
      writeHouse(app, caller, (tx) => {
        if (endpoint.access === 'admin') requireAdmin(tx);
        return change(tx);
      });
    const query = endpoint.query?.parse(req.query);
    const body: unknown = endpoint.rawBody
      ? (req.body ?? Buffer.alloc(0))
      : endpoint.body?.parse(req.body ?? {});
    const result = await handle({
      ...caller,
      app,
      req,
      res,
      params: req.params,
      query,
      body,
      write,
    } as never);
    if (!endpoint.responseType) res.json(result);
  };
}

export function apiRouter(app: App): Router {
  const router = Router();
  const signedOut = limitPerAddress(app.settings.RATE_LIMIT_PER_MINUTE);
  const signedIn = [bearerToken(app), limitPerUser(app.settings.RATE_LIMIT_PER_MINUTE)];
  router.use((_req, res, next) => {
    res.setHeader('Cache-Control', 'no-store');
    next();
  });
  for (const route of allRoutes) {
    const { method, path, access } = route.endpoint;
    const guards =
      access === 'public'
        ? [signedOut, checkPathParams]
        : [...signedIn, checkPathParams, requireAccess(app, access)];
    router[method](
      path,
      ...(guards as RequestHandler[]),
      ...readBody(route.endpoint),
      answer(app, route),
    );
  }
  router.use(() => {
    throw new AppError(404, 'not_found');
  });
  return router;
}
