import { csvOf, SPRING_ROWS } from '../../backend/test/support/imports';
import { chooseCsv } from '../support/files';
import { tap, type TourScreen } from '../support/tour';

const EXPORT = csvOf(
  [
    ...SPRING_ROWS,
    '2026-03-25,Ferry,General,30.00,GBP,20.00,-10.00,-10.00',
    '2026-03-32,Paint,General,9.00,EUR,6.00,-3.00,-3.00',
    '2026-04-01,Total balance,,,EUR,426.66,-393.34,-33.32',
  ],
  'Date,Description,Category,Cost,Currency,Maya,Noor,Felix (removed)',
);

export const screens: TourScreen[] = [
  { name: 'overview', as: 'maya', path: '/balances', shows: 'To settle up' },
  {
    name: 'transfer',
    as: 'maya',
    path: '/balances',
    reach: (page) =>
      page
        .getByText(/ pays /)
        .first()
        .click(),
    shows: 'Record a different amount',
  },
  {
    name: 'statement',
    as: 'jonas',
    path: ({ people }) => `/balances/${people.jonas.id}`,
    shows: /Share of/,
  },
  { name: 'payment', as: 'jonas', path: '/payments/new', shows: 'Record payment' },
  {
    name: 'payment details',
    as: 'maya',
    path: '/settings/payment-details',
    shows: 'Name on the account',
  },
  { name: 'import', as: 'maya', path: '/import', shows: 'Choose a CSV file' },
  {
    name: 'import preview',
    as: 'maya',
    path: '/import',
    reach: (page) => chooseCsv(page, EXPORT),
    shows: 'Who is who',
  },
  { name: 'owed', as: 'jonas', path: '/balances', reach: tap(/ pays? /), shows: 'Forgive' },
];
