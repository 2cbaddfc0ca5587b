import { tap, type TourScreen } from '../support/tour';

const link: TourScreen['path'] = ({ house }) => `/join/${house.inviteCode}`;

export const screens: TourScreen[] = [
  { name: 'no house', as: 'newcomer', path: '/', shows: 'Join with code' },
  { name: 'switcher', as: 'maya', path: '/', reach: tap('switch house'), shows: '5 members' },
  { name: 'new', as: 'newcomer', path: '/houses/new', shows: 'House name' },
  { name: 'currency', as: 'newcomer', path: '/houses/new', reach: tap('Currency'), shows: 'AED' },
  { name: 'join', as: 'newcomer', path: '/houses/join', shows: 'Invite code' },
  { name: 'invited visitor', as: null, path: link, shows: 'Create account and join' },
  { name: 'invited user', as: 'newcomer', path: link, shows: 'Linden Flat' },
  { name: 'dead link', as: 'newcomer', path: '/join/000000', shows: 'That code is not valid' },
  { name: 'info', as: 'maya', path: '/house', shows: 'Works until' },
  { name: 'member', as: 'maya', path: '/house', reach: tap('Jonas'), shows: 'Make admin' },
  {
    name: 'add by name',
    as: 'maya',
    path: '/house',
    reach: tap('Add someone'),
    shows: 'claim their place',
  },
  {
    name: 'leave',
    as: 'jonas',
    path: '/house',
    reach: tap('Leave house'),
    shows: /before you leave|You lose access/,
  },
  { name: 'editor', as: 'maya', path: '/house/edit', shows: 'House rules' },
  { name: 'invite', as: 'maya', path: '/house/invite', shows: 'SMS' },
  { name: 'delete', as: 'maya', path: '/house/delete', shows: /Open balances|settled up/ },
  { name: 'picker', as: 'maya', path: '/houses', shows: '5 members' },
];
