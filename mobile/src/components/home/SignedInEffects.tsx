import type { ReactElement } from 'react';
import { NoticeEffects } from '../notifications/NoticeEffects';
import { RenewalCheck } from '../premium/RenewalCheck';
import { ReminderEffects } from '../reminders/ReminderEffects';
import { OfflineCopies } from '../sync/OfflineCopies';

/** What runs behind every screen for as long as someone is signed in. */
export function SignedInEffects(): ReactElement {
  return (
    <>
      <NoticeEffects />
      <ReminderEffects />
      <RenewalCheck />
      <OfflineCopies />
    </>
  );
}
