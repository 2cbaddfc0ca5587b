import type { TourScreen } from '../support/tour';

const detail = (name: string, title: string, shows: string): TourScreen => ({
  name,
  as: 'jonas',
  path: '/discover',
  reach: (page) => page.getByRole('button', { name: title }).click(),
  shows,
});

export const screens: TourScreen[] = [
  { name: 'feed', as: 'jonas', path: '/discover', shows: 'Sparrow Cleaning' },
  detail('offer', 'A deep clean', 'EVENHOUSE20'),
  detail('event', 'swap market', 'Tables are free'),
  detail('post', 'How to split the rent', 'Split half of the rent'),
];
