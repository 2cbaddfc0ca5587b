import { tap, type TourScreen } from '../support/tour';

export const screens: TourScreen[] = [
  { name: 'wheel', as: 'maya', path: '/chores', shows: 'Take out the bins' },
  {
    name: 'overdue',
    as: 'jonas',
    path: '/chores',
    reach: tap(/^Clean the bathroom/),
    shows: 'Catch up',
  },
  {
    name: 'hand over',
    as: 'maya',
    path: '/chores',
    reach: tap('Hand over'),
    shows: 'Hand over this turn',
  },
  {
    name: 'detail',
    as: 'maya',
    path: '/chores',
    reach: tap('All turns'),
    shows: 'Coming turns',
  },
  {
    name: 'skipped',
    as: 'priya',
    path: '/chores',
    reach: tap(/^Vacuum and mop/),
    shows: /Every 2 weeks/,
  },
  { name: 'new', as: 'maya', path: '/chores/edit', shows: 'Rotation order' },
  { name: 'edit', as: 'maya', path: '/chores', reach: tap('Edit chore'), shows: 'Rotation order' },
  { name: 'history', as: 'jonas', path: '/chores/history', shows: /Done by/ },
  { name: 'away', as: 'maya', path: '/chores/away', shows: /Priya/ },
];
