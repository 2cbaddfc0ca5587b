import { readFile } from 'node:fs/promises';
import { createContentItem, setContentImage } from '@evenhouse/core/contracts/contentAdmin';
import type { BodyInput } from '@evenhouse/core/contracts/endpoint';
import { shiftDay } from '@evenhouse/core/dates/days';
import type { Sample } from './sample';

type SampleItem = BodyInput<typeof createContentItem> & { picture: string };

/** Newest first. The partners are made up. */
const itemsAround = (today: string): SampleItem[] => [
  {
    type: 'offer',
    picture: 'cleaning',
    title: 'A deep clean for the whole flat',
    summary: 'Kitchen, bathroom and windows in one visit, with supplies included.',
    partner: 'Sparrow Cleaning',
    discount: '20% off',
    howToClaim: 'Enter the code when you book your first visit.',
    code: 'EVENHOUSE20',
    body: 'Two cleaners come for three hours. Book on a weekday, at least two days ahead.',
    url: 'https://example.com/sparrow-cleaning',
    validUntil: shiftDay(today, 90),
  },
  {
    type: 'event',
    picture: 'market',
    title: 'Neighbourhood swap market',
    summary: 'Bring what your flat has two of, and leave with what it lacks.',
    eventDate: shiftDay(today, 16),
    place: 'Lindenplatz, Berlin',
    body: 'From 11:00 to 16:00. Tables are free, and whatever is left goes to charity.',
  },
  {
    type: 'blog',
    picture: 'street',
    title: 'How to split the rent when rooms differ',
    summary: 'A method that takes ten minutes and a tape measure.',
    body: [
      'Split half of the rent equally: that half pays for the kitchen, the bathroom and the hall. Split the other half by the floor area of each bedroom.',
      'Then talk about what a tape measure misses. A balcony or a quiet window is worth something, and a room that others walk through is worth less.',
      'To test the result, ask whether anyone would rather have another room at its price. If nobody would, it is fair.',
    ].join('\n\n'),
  },
  {
    type: 'offer',
    picture: 'bicycle',
    title: 'Bike service at your door',
    summary: 'A mechanic checks every bike in the house in one go.',
    partner: 'Spoke & Bell',
    discount: '€10 off each',
    howToClaim: 'Show this screen to the mechanic.',
    validUntil: shiftDay(today, 45),
  },
  {
    type: 'blog',
    picture: 'dishes',
    title: 'Five gadgets that end the dishes argument',
    summary: 'None costs more than a takeaway.',
    url: 'https://example.com/blog/dishes',
  },
  {
    type: 'banner',
    picture: 'vegetables',
    title: 'A veg box for the flat',
    summary: 'Your first week is half price',
    body: 'Field & Crate brings seasonal vegetables for four to six people every Thursday.',
    url: 'https://example.com/field-and-crate',
  },
];

export async function addContent({ people: { maya }, today, rewind }: Sample): Promise<void> {
  for (const [index, { picture, ...body }] of itemsAround(today).entries()) {
    rewind(index + 1);
    const { id } = await maya.call(createContentItem, { body });
    const image = await readFile(new URL(`pictures/${picture}.png`, import.meta.url));
    await maya.call(setContentImage, { params: { id }, body: image });
  }
}
