import type { TourScreen } from '../support/tour';

export const screens: TourScreen[] = [
  { name: 'stats', as: 'maya', path: '/stats', shows: 'The house spent' },
  {
    name: 'stats empty',
    as: 'maya',
    path: '/stats',
    reach: async (page) => {
      await page.getByRole('radio', { name: '12 mo' }).click();
      await page.getByRole('button', { name: 'Earlier period' }).click();
    },
    shows: 'Nothing spent in this period',
  },
  { name: 'paywall', as: 'jonas', path: '/premium', shows: 'Choose a plan' },
  { name: 'active', as: 'maya', path: '/premium', shows: 'You have Premium' },
];
