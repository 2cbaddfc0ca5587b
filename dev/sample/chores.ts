import { shiftDay } from '@evenhouse/core/dates/days';
import { sweepReminders } from '../../backend/src/services/reminders';
import { addChore, goAway, tapDone } from '../../backend/test/support/schedules';
import type { TestUser } from '../../backend/test/support/server';
import type { Sample } from './sample';

export async function addChores({ app, people, rewind, today }: Sample): Promise<void> {
  const { maya, jonas, priya, tom, elif } = people;

  /** Adds a chore that began `startedAgo` days ago, and has each assignee do it on the days given. */
  async function live(
    details: object,
    order: TestUser[],
    startedAgo: number,
    doneAgo: number[],
  ): Promise<void> {
    const startDate = rewind(startedAgo, '07:00');
    let chore = await addChore([maya], {
      ...details,
      startDate,
      rotation: order.map(({ id }) => id),
    });
    for (const daysAgo of doneAgo) {
      rewind(daysAgo, '08:30');
      const { assigneeId } = chore;
      chore = await tapDone(order.find(({ id }) => id === assigneeId) ?? maya, chore);
    }
  }

  const fridge = { name: 'Clear out the fridge', frequency: 'monthly' };
  await live(fridge, [priya, jonas, elif, maya, tom], 48, [48, 16]);
  const floors = {
    name: 'Vacuum and mop',
    description: 'Hall, kitchen and living room.',
    frequency: 'biweekly',
    skipped: [elif.id],
  };
  await live(floors, [maya, jonas, priya, elif, tom], 25, [25, 10]);
  const bathroom = {
    name: 'Clean the bathroom',
    description: 'The limescale spray is under the sink.',
  };
  await live(bathroom, [maya, jonas, priya, tom, elif], 23, [23, 15, 9]);
  const bins = { name: 'Take out the bins', description: 'Paper and glass too.' };
  await live(bins, [jonas, priya, tom, elif, maya], 28, [28, 21, 13, 7]);

  rewind(0);
  await goAway(priya, shiftDay(today, 10), shiftDay(today, 17));
  await sweepReminders(app);
}
