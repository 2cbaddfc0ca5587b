import { Logger as JobLogger } from 'graphile-worker';
import type { Logger } from 'pino';

export function jobLogger(log: Logger): JobLogger {
  return new JobLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
    else log.debug(message);
  });
}
