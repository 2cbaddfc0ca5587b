import { listExpenses } from '@evenhouse/core/contracts/expenses';
import type { Page } from '@playwright/test';
import type { Sample } from '../../dev/sample/sample';
import { field, press } from '../support/controls';
import { openSplit } from '../support/expenses';
import type { TourScreen } from '../support/tour';

const EDITOR = '/expenses/edit';

const detailOf = (q: string) => async (sample: Sample) => {
  const { items } = await sample.people.maya.call(listExpenses, { query: { q } });
  return `/expenses/${items[0]?.id}`;
};

const splitting = (mode: Parameters<typeof openSplit>[1]) => async (page: Page) => {
  await field(page, 'Amount').fill('48.63');
  await openSplit(page, mode);
};

export const screens: TourScreen[] = [
  { name: 'list', as: 'maya', path: '/expenses', shows: 'Thai takeaway' },
  { name: 'editor', as: 'jonas', path: EDITOR, shows: 'Equally among' },
  {
    name: 'editor errors',
    as: 'maya',
    path: EDITOR,
    reach: (page) => press(page, 'Save'),
    shows: 'Enter an amount.',
  },
  {
    name: 'split equally',
    as: 'maya',
    path: EDITOR,
    reach: splitting('Equally'),
    shows: 'Tick everyone who',
  },
  {
    name: 'split exact',
    as: 'maya',
    path: EDITOR,
    reach: splitting('Exact amounts'),
    shows: 'Type each person',
  },
  {
    name: 'split shares',
    as: 'maya',
    path: EDITOR,
    reach: splitting('Shares'),
    shows: 'Use nights',
  },
  { name: 'detail', as: 'maya', path: detailOf('thai'), shows: 'Changed by' },
  { name: 'refund of another', as: 'jonas', path: detailOf('returned'), shows: 'can change this' },
  {
    name: 'search',
    as: 'maya',
    path: '/expenses/search',
    reach: (page) => field(page, 'Search by title').fill('machine'),
    shows: '3 expenses',
  },
  {
    name: 'search dates',
    as: 'maya',
    path: '/expenses/search',
    reach: (page) => press(page, 'Dates'),
    shows: 'Last month',
  },
  { name: 'history', as: 'maya', path: '/history', shows: 'Added by' },
  {
    name: 'discard',
    as: 'maya',
    path: EDITOR,
    reach: async (page) => {
      await field(page, 'Amount').fill('5');
      await press(page, 'Close');
    },
    shows: 'Keep editing',
  },
];
