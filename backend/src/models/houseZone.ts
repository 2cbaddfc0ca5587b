import type { Db } from '../config/database';

export function findHouseZone(db: Db, houseId: string): Promise<{ timeZone: string } | undefined> {
  return db.maybeOne('SELECT time_zone AS "timeZone" FROM houses WHERE id = $1', [houseId]);
}
