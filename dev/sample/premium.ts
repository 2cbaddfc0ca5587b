import { setEditor } from '@evenhouse/backend/models/editors';
import { grantPremium } from '@evenhouse/backend/services/premium';
import type { Sample } from './sample';

/** Maya has premium, and is the content editor. */
export async function addPremium({ app, people }: Sample): Promise<void> {
  await grantPremium(app.db, people.maya.id);
  await setEditor(app.db, people.maya.id, true);
}
