import { expect, test } from 'vitest';
import type { Translate } from '../src/locales/catalog';
import { describeNotice } from '../src/notices/describeNotice';

const echo: Translate = (key, params) =>
  key.startsWith('people.') ? `${key} ${params?.number}` : JSON.stringify(params);

test("fills in money, days and people's present names for the reader", () => {
  const { body } = describeNotice(
    {
      kind: 'message',
      houseName: 'Flat 3',
      currency: 'EUR',
      actorId: 'a',
      params: { amountMinor: 165984, day: '2027-08-01', fromUserId: 'b' },
      people: [
        { userId: 'a', displayName: 'Ana', status: 'active', formerNumber: null },
        { userId: 'b', displayName: 'Former member 2', status: 'left', formerNumber: 2 },
      ],
    },
    { t: echo, locale: 'de' },
  );
  expect(JSON.parse(body)).toMatchObject({
    house: 'Flat 3',
    actor: 'Ana',
    amount: '1.659,84\u00a0€',
    date: '1. August',
    from: 'people.numberedFormerMember 2',
  });
});
