import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** The route's pattern stands for the address, whose path and query can hold codes and search text. */
function summary(req: Request, res: Response, { responseTime }: { responseTime: number }): object {
  const route = (req.route as { path: string } | undefined)?.path;
  return { method: req.method, route, status: res.statusCode, ms: responseTime };
}

/** One line for each request, with an id that the caller also gets. No header or body is logged. */
export function requestLog(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_req, res) => {
      const id = randomUUID();
      res.setHeader('X-Request-Id', id);
      return id;
    },
    customSuccessObject: summary,
    customErrorObject: (req, res, _error, timing) => summary(req, res, timing),
  });
}
