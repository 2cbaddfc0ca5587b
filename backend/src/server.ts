import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { pino } from 'pino';
import type { App } from './app';
import type { Clock } from './config/clock';
import { createDatabase } from './config/database';
import { createHttpServer, drain } from './config/httpServer';
import { createSmtpMailer } from './config/mail';
import { migrate } from './config/migrate';
import { apiTypes, createPool } from './config/pool';
import type { Settings } from './config/settings';
import { startJobs } from './jobs/startJobs';
import { errorHandler } from './middleware/errorHandler';
import { health } from './middleware/health';
import { requestLog } from './middleware/requestLog';
import { securityHeaders } from './middleware/securityHeaders';
import { createRealtime } from './realtime/createRealtime';
import { apiRouter } from './routes/apiRouter';
import type { Providers } from './services/providers';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  providers: Providers;
  /** Answers every address outside the API. */
  webApp?: RequestHandler;
}

export interface RunningServer {
  app: App;
  port: number;
  /** Lets running requests and jobs finish, then releases every connection. */
  close(): Promise<void>;
}

export async function startServer({
  settings,
  clock,
  providers,
  webApp,
}: ServerOptions): Promise<RunningServer> {
  const log = pino({ level: settings.LOG_LEVEL });
  await migrate(settings.DATABASE_URL, MIGRATIONS_DIR, log);

  const pool = createPool(settings.DATABASE_URL, log, {
    max: settings.DATABASE_POOL_SIZE,
    types: apiTypes,
  });
  const web = express()
    .disable('etag')
    .disable('x-powered-by')
    .set('trust proxy', settings.TRUST_PROXY);
  const httpServer = createHttpServer(web);
  const base = {
    settings,
    clock,
    providers,
    log,
    db: createDatabase(pool),
    mailer: createSmtpMailer(settings),
    secretKey: createSecretKey(settings.JWT_SECRET, 'utf8'),
  };
  const app: App = { ...base, realtime: createRealtime(httpServer, base) };

  // Any origin may call: a session is a bearer token, which a browser never sends by itself.
  const anyOrigin = cors({ maxAge: 7200 });
  web.use(requestLog(log), securityHeaders);
  web.use('/api', anyOrigin, apiRouter(app));
  web.get('/health', anyOrigin, health(app.db));
  if (webApp) web.use(webApp);
  web.use(errorHandler);

  const stopJobs = await startJobs(app);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  return {
    app,
    port: (httpServer.address() as AddressInfo).port,
    async close(): Promise<void> {
      await Promise.all([drain(httpServer, app.realtime.close()), stopJobs()]);
      await pool.end();
    },
  };
}
