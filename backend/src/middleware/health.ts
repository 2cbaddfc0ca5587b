import { setTimeout as sleep } from 'node:timers/promises';
import type { RequestHandler } from 'express';
import type { Db } from '../config/database';

const PATIENCE_MS = 3000;

/** 200 while the database answers, and 503 when it fails or hangs. */
export function health(db: Db): RequestHandler {
  return async (_req, res) => {
    const answered = db.run('SELECT 1').then(
      () => true,
      () => false,
    );
    const ok = await Promise.race([answered, sleep(PATIENCE_MS, false, { ref: false })]);
    res.setHeader('Cache-Control', 'no-store');
    res.status(ok ? 200 : 503).json({ ok });
  };
}
