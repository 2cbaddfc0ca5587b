import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { jobLogger } from '../jobs/jobLogger';

export async function migrate(databaseUrl: string, dir: string, log: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => log.debug(message),
  });
  await migrateJobQueue({ connectionString: databaseUrl, logger: jobLogger(log) });
}
