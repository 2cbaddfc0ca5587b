import type { TourScreen } from '../support/tour';

export const screens: TourScreen[] = [
  { name: 'list', as: 'maya', path: '/todos', shows: 'Buy dishwasher tablets' },
  {
    name: 'edit',
    as: 'maya',
    path: '/todos',
    reach: (page) => page.getByText('Return the drill').click(),
    shows: 'Edit to-do',
  },
];
