import { markNotificationsRead } from '@evenhouse/core/contracts/notifications';
import { addMessage } from '@evenhouse/backend/services/messages';
import { writeHouse } from '@evenhouse/backend/services/writeHouse';
import { randomUUID } from 'node:crypto';
import type { Sample } from './sample';

type Line = [daysAgo: number, time: string, sender: keyof Sample['people'], text: string];

const LINES: Line[] = [
  [5, '18:02', 'tom', 'Has anyone seen the big frying pan?'],
  [5, '18:06', 'elif', 'In the oven. Don’t ask'],
  [5, '18:07', 'tom', '😂'],
  [
    3,
    '09:14',
    'maya',
    'The landlord is sending someone for the boiler next week, between 8 and 12. Can anyone be in?',
  ],
  [3, '09:31', 'priya', 'I’m working from home, I’ll let them in'],
  [3, '09:32', 'maya', 'You’re a star, thank you'],
  [1, '19:40', 'jonas', 'House dinner on Sunday? I’ll cook'],
  [1, '19:41', 'jonas', 'Thinking of this: https://example.com/shakshuka'],
  [1, '19:48', 'elif', 'Yes please! I’ll get bread and something sweet'],
  [1, '19:55', 'maya', 'Count me in 🙌'],
  [1, '19:56', 'maya', 'Put the shopping in Expenses and we’ll split it'],
  [0, '08:12', 'priya', 'Parcel for you, Tom. It’s by the stairs'],
  [0, '08:20', 'tom', 'Thanks! That’s the new shower head'],
];

export async function addChat({ app, house, people, rewind }: Sample): Promise<void> {
  for (const [daysAgo, time, sender, text] of LINES) {
    rewind(daysAgo, time);
    const { id: userId, call } = people[sender];
    const message = { houseId: house.id, clientId: randomUUID(), text };
    await writeHouse(app, { houseId: house.id, userId }, (tx) => addMessage(tx, message));
    await call(markNotificationsRead, { body: { category: 'chat' } });
  }

  // The areas added their months of history one after another, and all of it unread.
  rewind(7);
  await app.db.run('DELETE FROM notifications WHERE created_at < $1 AND actor_id IS NOT NULL', [
    app.clock.now(),
  ]);
  rewind(2);
  await app.db.run('UPDATE notifications SET read_at = $1 WHERE created_at < $1', [
    app.clock.now(),
  ]);
  const inOrder = await app.db.many<{ id: number }>(
    'SELECT id FROM notifications ORDER BY created_at, id',
  );
  for (const { id } of inOrder)
    await app.db.run('UPDATE notifications SET id = DEFAULT WHERE id = $1', [id]);
}
