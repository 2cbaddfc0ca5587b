import { press } from '../support/controls';
import { startExpense } from '../support/expenses';
import type { TourScreen } from '../support/tour';
import { emptyHouse } from '../support/tourHouses';

const EMPTY = {
  '/expenses': 'Invite',
  '/balances': /settled/,
  '/history': 'Nothing has happened yet',
  '/chores': 'No chores yet',
  '/chores/history': 'Nothing done yet',
  '/todos': 'Nothing to do',
  '/bills': 'No bills yet',
  '/chat': 'Say hello',
};

const LISTS = ['/expenses', '/balances', '/chores', '/todos', '/bills', '/chat'];

export const screens: TourScreen[] = [
  ...Object.entries(EMPTY).map(([path, shows]) => ({
    name: `empty ${path}`,
    as: emptyHouse,
    path,
    shows,
  })),
  ...LISTS.flatMap((path): TourScreen[] => [
    {
      name: `loading ${path}`,
      as: 'maya',
      path,
      lists: () => {},
      reach: (page) => page.getByRole('progressbar').first().waitFor(),
      shows: /Linden Flat|Balances/,
    },
    {
      name: `failed ${path}`,
      as: 'maya',
      path,
      // A refusal, which the app does not try again by itself.
      lists: (route) => route.fulfill({ status: 400 }),
      shows: 'This could not be loaded',
    },
  ]),
  {
    name: 'offline',
    as: 'jonas',
    path: '/expenses',
    reach: async (page) => {
      await page.getByText('Thai takeaway').waitFor();
      await startExpense(page, '12.50', 'Light bulbs');
      await page.context().setOffline(true);
      await press(page, 'Save');
    },
    shows: 'Offline',
  },
];
