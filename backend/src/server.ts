import { createSecretKey } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import type { App } from './app';
import type { Clock } from './config/clock';
import { createDatabase } from './config/database';
import { createSmtpMailer } from './config/mail';
import { migrate } from './config/migrate';
import { apiTypes, createPool } from './config/pool';
import type { Settings } from './config/settings';
import { startJobs } from './jobs/startJobs';
import { errorHandler } from './middleware/errorHandler';
import { createRealtime } from './realtime/createRealtime';
import { apiRouter } from './routes/apiRouter';
import type { Providers } from './services/providers';

const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  providers: Providers;
}

export interface RunningServer {
  app: App;
  port: number;
  close(): Promise<void>;
}

export async function startServer({ settings, clock, providers }: ServerOptions): Promise<RunningServer> {
  const log = pino({ level: settings.LOG_LEVEL });
  await migrate(settings.DATABASE_URL, MIGRATIONS_DIR, log);

  const pool = createPool(settings.DATABASE_URL, log, { max: 10, types: apiTypes });
  const web = express().disable('etag');
  const httpServer = createServer(web);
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

  web.use('/api', cors({ maxAge: 7200 }), apiRouter(app));
  web.use(errorHandler(log));

  const stopJobs = await startJobs(app);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  return {
    app,
    port: (httpServer.address() as AddressInfo).port,
    async close(): Promise<void> {
      await Promise.all([app.realtime.close(), stopJobs()]);
      await pool.end();
    },
  };
}
