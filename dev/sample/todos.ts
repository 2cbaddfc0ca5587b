import { randomUUID } from 'node:crypto';
import { createTodo, tickTodo } from '@evenhouse/core/contracts/todos';
import { shiftDay } from '@evenhouse/core/dates/days';
import type { Sample } from './sample';

export async function addTodos({ people, today, rewind }: Sample): Promise<void> {
  const { maya, jonas, priya, tom, elif } = people;
  const todos = [
    { by: elif, text: 'Put our names on the letterbox', daysAgo: 6, doneBy: maya },
    { by: maya, text: 'Descale the kettle', daysAgo: 4, doneBy: elif },
    { by: priya, text: 'Return the drill to the neighbours', daysAgo: 4, assignee: tom, dueIn: -1 },
    { by: maya, text: 'Get a spare key cut', daysAgo: 3, assignee: jonas, dueIn: 5 },
    { by: tom, text: 'Change the hallway bulb', daysAgo: 2, doneBy: priya },
    { by: jonas, text: 'Send the meter readings', daysAgo: 1, assignee: maya, dueIn: 1 },
    { by: elif, text: 'Buy dishwasher tablets', daysAgo: 1 },
  ];
  for (const { by, text, daysAgo, assignee, dueIn, doneBy } of todos) {
    rewind(daysAgo, '17:20');
    const dueDate = dueIn === undefined ? null : shiftDay(today, dueIn);
    const { id } = await by.call(createTodo, {
      body: { clientId: randomUUID(), text, assigneeId: assignee?.id, dueDate },
    });
    rewind(daysAgo - 1, '10:45');
    await doneBy?.call(tickTodo, {
      params: { id },
      body: { clientId: randomUUID(), status: 'done' },
    });
  }
}
