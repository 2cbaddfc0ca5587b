import { MAX_SCHEDULED_REMINDERS, type ComingReminder } from '@evenhouse/core/contracts/reminders';
import type { Language } from '@evenhouse/core/locales/languages';
import { describeNotice } from '@evenhouse/core/notices/describeNotice';
import { isFor, planReminders, type Reminder } from '@evenhouse/core/reminders/reminders';
import type { App } from '../app';
import {
  selectAudiences,
  selectHouseIdsOf,
  selectSentKeys,
  type Audience,
  type Reader,
} from '../models/reminders';
import { openItems, type Remindable } from './reminders';
import { translator } from './translate';

interface PersonalItem extends Remindable {
  house: Audience;
  reader: Reader;
}

/** The open chores and bills of these houses, each with the reminders that this person gets. */
async function itemsFor(app: App, userId: string, houseIds: string[]): Promise<PersonalItem[]> {
  const houses = await selectAudiences(app.db, houseIds);
  return (await openItems(app.db, houseIds)).flatMap((item) => {
    const house = houses.find(({ houseId }) => houseId === item.houseId);
    const reader = house?.readers.find((candidate) => candidate.userId === userId);
    if (!house || !reader?.notifyPrefs[item.subject.type]) return [];
    return {
      ...item,
      house,
      reader,
      reminders: item.reminders.filter((one) => isFor(one, userId)),
    };
  });
}

function textOf(
  reminder: Reminder,
  house: Audience,
  locale: Language,
): { title: string; body: string } {
  return describeNotice({ ...reminder, ...house }, { t: translator(locale), locale });
}

export async function comingReminders(
  app: App,
  userId: string,
  language: Language,
): Promise<ComingReminder[]> {
  const now = app.clock.now();
  const houseIds = await selectHouseIdsOf(app.db, userId);
  const coming = (await itemsFor(app, userId, houseIds)).flatMap(({ house, subject, reminders }) =>
    planReminders(reminders, house.timeZone, now).coming.map((one) => ({ ...one, house, subject })),
  );
  // A later reminder day or another time zone can put one that was sent back in the future.
  const sent = await selectSentKeys(
    app.db,
    userId,
    houseIds,
    coming.map(({ key }) => key),
  );
  return coming
    .filter(({ key }) => !sent.includes(key))
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, MAX_SCHEDULED_REMINDERS)
    .map((reminder) => ({
      houseId: reminder.house.houseId,
      subject: reminder.subject,
      key: reminder.key,
      at: reminder.at.toISOString(),
      ...textOf(reminder, reminder.house, language),
    }));
}

/** Looks again before it sends, since a mail that is retried may be hours late. */
export async function mailReminder(
  app: App,
  houseId: string,
  userId: string,
  key: string,
): Promise<void> {
  for (const { house, reader, reminders } of await itemsFor(app, userId, [houseId])) {
    const reminder = reminders.find((candidate) => candidate.key === key);
    if (!reminder || !reader.reminderEmail) continue;
    const t = translator(reader.language);
    const parts = {
      ...textOf(reminder, house, reader.language),
      house: house.houseName,
      url: app.settings.PUBLIC_URL,
    };
    await app.mailer.send({
      to: reader.reminderEmail,
      subject: t('mail.reminder.subject', parts),
      text: t('mail.reminder.text', parts),
    });
  }
}
