import {
  getOwnPaymentDetails,
  listPaymentDetails,
  saveOwnPaymentDetails,
} from '@evenhouse/core/contracts/paymentDetails';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './support/server';

const server = await startTestServer();
afterAll(() => server.close());

const IBAN = 'DE89370400440532013000';

test.each([
  'de89 3704 0044 0532 0130 00',
  'IBAN: DE89-3704-0044-0532-0130-00',
  `\u202a${IBAN}\u202c`,
])('%s is stored plain', async (iban) => {
  const user = await server.newUser();
  await user.call(saveOwnPaymentDetails, { body: { iban, note: ' ' } });
  expect(await user.call(getOwnPaymentDetails)).toEqual({
    iban: IBAN,
    accountHolder: null,
    note: null,
  });
});

test('a mistyped IBAN is refused beside its field', async () => {
  const user = await server.newUser();
  await expect(
    user.call(saveOwnPaymentDetails, { body: { iban: IBAN.replace('37', '73') } }),
  ).rejects.toMatchObject({
    fields: { iban: 'This is not a valid IBAN. Check it for a typo.' },
  });
});

test('housemates see the details until their owner leaves', async () => {
  const [ana, ben] = (await server.newHouse(['Ana', 'Ben'])).members;
  await ben.call(saveOwnPaymentDetails, { body: { iban: IBAN, note: 'Cash is fine' } });
  expect((await ana.call(listPaymentDetails)).items[1]).toMatchObject({
    userId: ben.id,
    iban: IBAN,
    note: 'Cash is fine',
  });
  await ben.send({ method: 'post', path: '/houses/:houseId/leave' });
  expect((await ana.call(listPaymentDetails)).items.map(({ userId }) => userId)).toEqual([ana.id]);
});
