import { shiftDay } from '@evenhouse/core/dates/days';
import { sweepReminders } from '../../backend/src/services/reminders';
import { addChore, goAway, tapDone } from '../../backend/test/support/schedules';
import type { Sample } from './sample';

export async function addChores({ app, people, rewind, today }: Sample): Promise<void> {
  const { maya, jonas, priya, tom, elif } = people;
  // Each starts on the first day that it was done.
  const plans = [
    {
      name: 'Clear out the fridge',
      frequency: 'monthly',
      order: [priya, jonas, elif, maya, tom],
      doneDaysAgo: [48, 16],
    },
    {
      name: 'Vacuum and mop',
      description: 'Hall, kitchen and living room.',
      frequency: 'biweekly',
      skipped: [elif.id],
      order: [maya, jonas, priya, elif, tom],
      doneDaysAgo: [25, 10],
    },
    {
      name: 'Clean the bathroom',
      description: 'The limescale spray is under the sink.',
      order: [maya, jonas, priya, tom, elif],
      doneDaysAgo: [23, 15, 9],
    },
    {
      name: 'Take out the bins',
      description: 'Paper and glass too.',
      order: [jonas, priya, tom, elif, maya],
      doneDaysAgo: [28, 21, 13, 7],
    },
  ];

  rewind(50);
  const chores = [];
  for (const { order, doneDaysAgo, ...details } of plans) {
    const startDate = shiftDay(today, -Math.max(...doneDaysAgo));
    const rotation = order.map(({ id }) => id);
    chores.push({
      order,
      doneDaysAgo,
      latest: await addChore([maya], { ...details, startDate, rotation }),
    });
  }

  for (let daysAgo = 50; daysAgo > 0; daysAgo--) {
    rewind(daysAgo, '18:30');
    for (const chore of chores.filter(({ doneDaysAgo }) => doneDaysAgo.includes(daysAgo))) {
      const assignee = chore.order.find(({ id }) => id === chore.latest.assigneeId) ?? maya;
      chore.latest = await tapDone(assignee, chore.latest);
    }
  }

  rewind(0);
  await goAway(priya, shiftDay(today, 10), shiftDay(today, 17));
  await sweepReminders(app);
}
