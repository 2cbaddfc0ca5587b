import { todayIn } from '@evenhouse/core/dates/today';
import type { App } from '../app';
import { found } from '../appError';
import { findHouseZone } from '../models/houseZone';

/** The house's date for a read. A write has it as `tx.today`. */
export async function todayOfHouse(app: App, houseId: string): Promise<string> {
  return todayIn(found(await findHouseZone(app.db, houseId)).timeZone, app.clock.now());
}
