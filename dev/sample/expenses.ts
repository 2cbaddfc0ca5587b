import { randomUUID } from 'node:crypto';
import {
  createExpense,
  deleteExpense,
  updateExpense,
  type Category,
  type NewExpense,
} from '@evenhouse/core/contracts/expenses';
import { shiftDay } from '@evenhouse/core/dates/days';
import type { Sample } from './sample';

type Name = keyof Sample['people'];

interface Extras {
  among?: Name[];
  weights?: Partial<Record<Name, number>>;
  exact?: Partial<Record<Name, number>>;
  refund?: boolean;
  /** What the payer did a little later. */
  then?: 'delete' | Partial<NewExpense>;
}

type Purchase = [daysAgo: number, payer: Name, title: string, cents: number, Category, Extras?];

const EVERYONE: Name[] = ['maya', 'jonas', 'priya', 'tom', 'elif'];
const ROOM_SIZES = { maya: 18, jonas: 14, priya: 16, tom: 11, elif: 13 };
const FIRST_DAY = 198;

const OCCASIONS: Purchase[] = [
  [198, 'jonas', 'Moving van', 14900, 'other'],
  [198, 'tom', 'Pizza on moving day', 6150, 'fun'],
  [195, 'priya', 'Kitchen table and chairs', 28900, 'household'],
  [193, 'maya', 'Five sets of keys', 4250, 'household'],
  [186, 'elif', 'Housewarming drinks', 11873, 'fun'],
  [171, 'tom', 'Second-hand washing machine', 18000, 'household'],
  [
    158,
    'jonas',
    'Plants for the balcony',
    4697,
    'household',
    { among: ['jonas', 'priya', 'elif'] },
  ],
  [
    143,
    'priya',
    'Train to the Baltic Sea',
    16720,
    'fun',
    { among: ['maya', 'jonas', 'priya', 'tom'] },
  ],
  [
    141,
    'maya',
    'Cabin on Rügen',
    39600,
    'fun',
    { weights: { maya: 3, jonas: 3, priya: 3, tom: 2 } },
  ],
  [122, 'elif', 'Broadcasting fee', 5508, 'utilities'],
  [104, 'tom', 'Locksmith', 12900, 'other', { exact: { tom: 8600, jonas: 4300 } }],
  [
    88,
    'jonas',
    'Birthday cake for Priya',
    3400,
    'fun',
    { among: ['maya', 'jonas', 'tom', 'elif'] },
  ],
  [69, 'priya', 'Vacuum cleaner', 14999, 'household'],
  [52, 'elif', 'Coffee machine', 8999, 'household'],
  [45, 'elif', 'Coffee machine returned', 8999, 'household', { refund: true }],
  [31, 'elif', 'Broadcasting fee', 5508, 'utilities'],
  [24, 'tom', 'Café Süß brunch', 6740, 'fun', { exact: { maya: 1890, priya: 2150, tom: 2700 } }],
  [16, 'jonas', 'Paint for the hallway', 5480, 'household'],
  [9, 'priya', 'Bottle deposits', 1175, 'groceries', { refund: true }],
  [6, 'tom', 'Cinema tickets', 3750, 'fun', { among: ['maya', 'tom', 'elif'] }],
  [6, 'tom', 'Cinema', 3750, 'fun', { among: ['maya', 'tom', 'elif'], then: 'delete' }],
  [3, 'elif', 'Taxi home', 2340, 'other', { among: ['priya', 'elif'] }],
  [2, 'jonas', 'Dish soap and bin bags', 1429, 'household'],
  [1, 'priya', 'Thai takeaway', 5400, 'fun', { then: { amountMinor: 5940 } }],
  [0, 'maya', 'Farmers’ market', 3860, 'groceries'],
];

const SHOPS = [
  'Weekly shop',
  'Groceries',
  'Turkish market',
  'Weekly shop',
  'Bakery and milk',
  'Big supermarket run',
];

/** Rent on the first of each month and a shop each week, paid in turn. */
function routine(today: string): Purchase[] {
  const purchases: Purchase[] = [];
  const inTurn = <Item>(items: Item[], turn: number): Item => items[turn % items.length] as Item;
  let month = 0;
  for (let daysAgo = FIRST_DAY; daysAgo >= 0; daysAgo--) {
    if (shiftDay(today, -daysAgo).endsWith('-01')) {
      purchases.push([
        daysAgo,
        inTurn(EVERYONE, month++),
        'Cellar and bike room',
        9000,
        'rent',
        { weights: ROOM_SIZES },
      ]);
    }
    if (daysAgo % 7 === 4) {
      const week = Math.floor(daysAgo / 7);
      purchases.push([
        daysAgo,
        inTurn(EVERYONE, week),
        inTurn(SHOPS, week),
        4800 + ((week * 2731) % 5200),
        'groceries',
      ]);
    }
  }
  return purchases;
}

function splitOf(
  { people }: Sample,
  { among = EVERYONE, weights, exact }: Extras,
): Pick<NewExpense, 'splitMode' | 'shares'> {
  const parts = weights ?? exact;
  return {
    splitMode: weights ? 'shares' : exact ? 'exact' : 'equal',
    shares: (parts ? (Object.keys(parts) as Name[]) : among).map((name) => ({
      userId: people[name].id,
      weight: weights?.[name],
      shareMinor: exact?.[name],
    })),
  };
}

export async function addExpenses(sample: Sample): Promise<void> {
  const purchases = [...routine(sample.today), ...OCCASIONS].sort(([a], [b]) => b - a);
  for (const [daysAgo, name, title, amountMinor, category, extras = {}] of purchases) {
    const payer = sample.people[name];
    const date = sample.rewind(daysAgo, `${17 + (amountMinor % 4)}:${amountMinor % 59}`);
    const values = {
      title,
      amountMinor,
      category,
      date,
      payerId: payer.id,
      refund: extras.refund,
      ...splitOf(sample, extras),
    };
    const { id, version } = await payer.call(createExpense, {
      body: { ...values, clientId: randomUUID() },
    });
    if (!extras.then) continue;

    sample.rewind(daysAgo, '21:35');
    if (extras.then === 'delete') await payer.call(deleteExpense, { params: { id } });
    else
      await payer.call(updateExpense, {
        params: { id },
        body: { ...values, ...extras.then, version },
      });
  }
}
