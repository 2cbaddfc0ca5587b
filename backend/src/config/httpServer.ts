import { createServer, IncomingMessage, ServerResponse, type Server } from 'node:http';
import type { Express } from 'express';

// A request gets long enough for a photo on a slow line; keep-alive outlasts a proxy's usual minute.
const TIMEOUTS = { headersTimeout: 20_000, requestTimeout: 120_000, keepAliveTimeout: 65_000 };
const SHUTDOWN_GRACE_MS = 10_000;

export function createHttpServer(web: Express): Server {
  // Express gives each request and response its own prototype. Changing a live object's prototype
  // is slow in V8 and keeps it past the young collections, so they are made with the right one.
  class Request extends IncomingMessage {}
  class Response<Incoming extends IncomingMessage> extends ServerResponse<Incoming> {}
  web.request = Object.setPrototypeOf(Request.prototype, web.request) as Express['request'];
  web.response = Object.setPrototypeOf(Response.prototype, web.response) as Express['response'];
  return createServer({ ...TIMEOUTS, IncomingMessage: Request, ServerResponse: Response }, web);
}

/** A closing server waits for its connections, so end each one as soon as it has been answered. */
export async function drain(httpServer: Server, closing: Promise<void>): Promise<void> {
  const sweep = setInterval(() => httpServer.closeIdleConnections(), 50);
  const deadline = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await closing.finally(() => {
    clearInterval(sweep);
    clearTimeout(deadline);
  });
}
