import type { Page } from '@playwright/test';
import { field } from '../support/controls';
import { openSplit } from '../support/expenses';
import { tap, type TourScreen } from '../support/tour';
import { crowdedHouse } from '../support/tourHouses';

type Crowd = Awaited<ReturnType<typeof crowdedHouse>>;

const crowded = (
  name: string,
  path: string | ((crowd: Crowd) => string),
  shows: TourScreen['shows'],
  reach?: TourScreen['reach'],
): TourScreen => ({
  name,
  as: crowdedHouse,
  path: typeof path === 'string' ? path : (_sample, server) => crowdedHouse(server).then(path),
  reach,
  shows,
});

async function splitMillions(page: Page): Promise<void> {
  await field(page, 'Amount').fill('98765432.10');
  await openSplit(page, 'Shares');
}

export const screens: TourScreen[] = [
  crowded('expenses', '/expenses', 'central heating'),
  crowded('expense', ({ expense }) => `/expenses/${expense.id}`, 'Wolfgang'),
  crowded('split', '/expenses/edit', 'Use nights', splitMillions),
  crowded('history', '/history', 'central heating'),
  crowded('balances', '/balances', 'To settle up'),
  crowded('transfer', '/balances', 'Record a different amount', tap(/ pays? /)),
  crowded('statement', ({ user }) => `/balances/${user.id}`, 'central heating'),
  crowded('stats', '/stats', 'The house spent'),
  crowded('chores', '/chores', 'central heating'),
  crowded('chore', ({ chore }) => `/chores/${chore.id}`, 'Coming turns'),
  crowded('chore editor', '/chores/edit', 'Rotation order'),
  crowded('todos', '/todos', 'central heating'),
  crowded('bills', '/bills', 'central heating'),
  crowded('bill', ({ bill }) => `/bills/${bill.id}`, 'Who owes what'),
  crowded('chat', '/chat', 'central heating'),
  crowded('inbox', '/inbox', 'central heating'),
  crowded('house', '/house', 'Bartholomew'),
  crowded('name-only member', '/house', 'Rename', tap('Bartholomew')),
  crowded('personal invite', ({ nameOnly }) => `/house/invite/${nameOnly.userId}`, 'works once'),
];
