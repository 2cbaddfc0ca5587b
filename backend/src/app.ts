import type { KeyObject } from 'node:crypto';
import type { Logger } from 'pino';
import type { Clock } from './config/clock';
import type { Database } from './config/database';
import type { Mailer } from './config/mail';
import type { Settings } from './config/settings';
import type { Realtime } from './realtime/realtime';
import type { Providers } from './services/providers';

/** Everything a route, job or socket handler works with. */
export interface App {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  mailer: Mailer;
  realtime: Realtime;
  providers: Providers;
  /** JWT_SECRET as a key, which verifies thirty times faster than the string. */
  secretKey: KeyObject;
}
