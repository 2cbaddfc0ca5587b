import { field } from '../support/controls';
import type { TourScreen } from '../support/tour';

export const screens: TourScreen[] = [
  { name: 'inbox', as: 'maya', path: '/inbox', shows: 'checked off a to-do' },
  { name: 'inbox empty', as: 'newcomer', path: '/inbox', shows: 'All caught up' },
  { name: 'messages', as: 'maya', path: '/chat', shows: 'the new shower head' },
  {
    name: 'writing',
    as: 'jonas',
    path: '/chat',
    reach: (page) =>
      field(page, 'Message').fill(
        'For Sunday we still need eggs, tomatoes, feta and a lot of parsley',
      ),
    shows: 'the new shower head',
  },
  {
    name: 'options',
    as: 'maya',
    path: '/chat',
    reach: (page) => page.getByText('Put the shopping in Expenses').click(),
    shows: 'Delete message',
  },
];
