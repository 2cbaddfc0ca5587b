import { listBills } from '@evenhouse/core/contracts/bills';
import type { Sample } from '../../dev/sample/sample';
import type { TourScreen } from '../support/tour';

const pathOf =
  (name: string, status: string, rest = '') =>
  async ({ people }: Sample) => {
    const { items } = await people.maya.call(listBills);
    return `/bills/${items.find((bill) => bill.name === name && bill.status === status)?.id}${rest}`;
  };

export const screens: TourScreen[] = [
  { name: 'list', as: 'maya', path: '/bills', shows: 'Electricity' },
  { name: 'new', as: 'jonas', path: '/bills/edit', shows: 'New bill' },
  { name: 'unpaid', as: 'maya', path: pathOf('Rent', 'upcoming'), shows: 'Who owes what' },
  { name: 'paid', as: 'maya', path: pathOf('Electricity', 'paid'), shows: 'Open the expense' },
  {
    name: 'mark paid',
    as: 'maya',
    path: pathOf('Rent', 'upcoming', '/payment'),
    shows: 'Amount paid',
  },
];
