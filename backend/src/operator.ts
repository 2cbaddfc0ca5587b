import { config as loadEnvFile } from 'dotenv';
import { pino } from 'pino';
import { systemClock } from './config/clock';
import { createDatabase } from './config/database';
import { createPool } from './config/pool';
import { runOperatorCommand } from './services/operatorCommand';

loadEnvFile({ quiet: true });

try {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the server’s database.');
  const pool = createPool(DATABASE_URL, pino(), { allowExitOnIdle: true });
  const words = process.argv.slice(2);
  const outcome = await runOperatorCommand(createDatabase(pool), systemClock.now(), words);
  process.stdout.write(`${outcome}\n`);
} catch (error) {
  // A refused connection has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  process.stderr.write(`${message || code}\n`);
  process.exitCode = 1;
}
