import { updateMe } from '@evenhouse/core/contracts/me';
import { getEntitlement, redeemReceipt } from '@evenhouse/core/contracts/premium';
import { getStats } from '@evenhouse/core/contracts/stats';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runOperatorCommand } from '../src/services/operatorCommand';
import type { ReceiptCheck } from '../src/services/providers';
import { startTestServer, type TestServer, type TestUser } from './support/server';

const HOUR = 3_600_000;
const sold = new Map<string, Date | null>();
const receiptCheck: ReceiptCheck = {
  async verify(receipt) {
    if (receipt === 'outage') throw new Error('The store is down');
    const expiresAt = sold.get(receipt);
    return expiresAt === undefined ? null : { source: 'store', purchaseId: receipt, expiresAt };
  },
};

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ now: '2027-03-10T12:00:00Z', providers: { receiptCheck } });
});
afterAll(() => server.close());

const inHours = (hours: number) => new Date(server.clock.now().getTime() + hours * HOUR);
const redeem = (user: TestUser, receipt: string) => user.send(redeemReceipt, { body: { receipt } });
const isPremium = async (user: TestUser) => (await user.call(getEntitlement)).premium;
const openStats = (user: TestUser) => user.send(getStats, { query: { to: '2027-03' } });
const newMember = async () => (await server.newHouse(['Ana'])).members[0]!;
const operator = (line: string) =>
  runOperatorCommand(server.app.db, server.clock.now(), line.split(' '));

describe('purchases', () => {
  test('a checked receipt gives premium until it expires, and a renewal extends it', async () => {
    const ana = await newMember();
    expect(await openStats(ana)).toMatchObject({ status: 402, body: { code: 'premium_required' } });

    sold.set('monthly', inHours(2));
    expect((await redeem(ana, 'monthly')).body).toMatchObject({ premium: true, source: 'store' });
    expect((await openStats(ana)).status).toBe(200);

    server.clock.set(inHours(3));
    expect(await isPremium(ana)).toBe(false);
    expect((await openStats(ana)).status).toBe(402);

    sold.set('monthly', inHours(2));
    await redeem(ana, 'monthly');
    expect((await openStats(ana)).status).toBe(200);
  });

  test.each([
    ['forged', 400, 'receipt_rejected'],
    ['outage', 503, 'receipt_unchecked'],
  ])('the receipt "%s" gives nothing', async (receipt, status, code) => {
    const ana = await server.newUser();
    expect(await redeem(ana, receipt)).toMatchObject({ status, body: { code } });
    expect(await isPremium(ana)).toBe(false);
  });

  test('a refunded purchase ends premium when it is next checked', async () => {
    const ana = await server.newUser();
    sold.set('refunded', null);
    await redeem(ana, 'refunded');
    sold.set('refunded', inHours(-1));
    expect((await redeem(ana, 'refunded')).body.code).toBe('purchase_expired');
    expect(await isPremium(ana)).toBe(false);
  });

  test('one purchase serves one account, also when two send it at once', async () => {
    const users = [await server.newUser(), await server.newUser()];
    sold.set('shared', null);
    const answers = await Promise.all(users.map((user) => redeem(user, 'shared')));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await Promise.all(users.map(isPremium))).sort()).toEqual([false, true]);
  });

  test('a server with no receipt check gives no premium to a client that claims it', async () => {
    const production = await startTestServer();
    const ana = (await production.newHouse(['Ana'])).members[0]!;
    const claim = { receipt: 'monthly', premium: true, source: 'operator', isEditor: true };
    const answer = await ana.send(redeemReceipt, { body: claim });
    await ana.send(updateMe, { body: claim });
    const stats = await openStats(ana);
    await production.close();
    expect(answer.body.code).toBe('purchases_unavailable');
    expect(stats.status).toBe(402);
  });
});

describe('the operator command', () => {
  test('grants and revokes premium, and a purchase does not shorten a grant', async () => {
    const ana = await server.newUser();
    await operator(`grant premium ${ana.email.toUpperCase()}`);
    sold.set('short', inHours(1));
    expect((await redeem(ana, 'short')).body).toMatchObject({
      source: 'operator',
      expiresAt: null,
    });
    await operator(`revoke premium ${ana.email}`);
    expect(await isPremium(ana)).toBe(false);
  });

  test('grants premium through a last day', async () => {
    const ana = await server.newUser();
    await operator(`grant premium ${ana.email} 2027-03-31`);
    expect((await ana.call(getEntitlement)).expiresAt).toBe('2027-04-01T00:00:00.000Z');
  });

  test('says what is wrong', async () => {
    const { email } = await server.newUser();
    await expect(operator('grant premium nobody@example.test')).rejects.toThrow('No account');
    await expect(operator(`grant premium ${email} 2020-01-01`)).rejects.toThrow('in the past');
    await expect(operator(`grant premium ${email} soon`)).rejects.toThrow('Usage');
    await expect(operator(`grant admin ${email}`)).rejects.toThrow('Usage');
  });
});
