import type { App } from '../app';
import { findHousesAtStake } from '../models/accountHouses';
import { deleteChallengesOf } from '../models/challenges';
import { deleteEntitlements } from '../models/entitlements';
import { erasePersonalData } from '../models/personalData';
import { replaceAvatar } from '../models/photos';
import { deleteSessionsOf } from '../models/sessions';
import { lockCredentials } from '../models/users';
import { endMembership } from './memberships';
import { ofLiveAccount } from './sessions';
import { writeHouses } from './writeHouse';

/** Leaves every house, whatever the balance, and erases the account: all of it or none. */
export async function deleteAccount(app: App, userId: string): Promise<void> {
  const endedSessionIds = await writeHouses(app, async (db, enter) => {
    const account = ofLiveAccount(await lockCredentials(db, userId));
    for (const { houseId } of await findHousesAtStake(db, userId)) {
      await enter({ houseId, userId }, (tx) => endMembership(tx, userId, 'left'));
    }
    await replaceAvatar(db, userId, null);
    await deleteChallengesOf(db, account);
    await deleteEntitlements(db, userId);
    await erasePersonalData(db, userId, app.clock.now());
    return deleteSessionsOf(db, userId);
  });
  app.realtime.sessionsEnded(endedSessionIds);
}
