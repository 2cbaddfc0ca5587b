import { getBalances } from '@evenhouse/core/contracts/balances';
import { getMe } from '@evenhouse/core/contracts/me';
import { netsSeenBy, spend } from '../../backend/test/support/expenses';
import type { TestUser } from '../../backend/test/support/server';
import { field, press } from '../support/controls';
import { balanceCard, expenseRow } from '../support/expenses';
import { expect, test } from '../support/journey';
import { watchSystemNotices } from '../support/systemNotices';

const SOFA = { title: 'Sofa', amountMinor: 246_900, date: '2026-03-10' };

test('a German phone is spoken to in German, by the server too', async ({ server, open }) => {
  const house = await server.newHouse(['Ana']);
  const ana = house.members[0] as TestUser;
  const email = 'joerg@example.test';
  const page = await open(null, { locale: 'de-DE' });

  await press(page, 'Konto erstellen');
  await field(page, 'Name').fill('Jörg');
  await field(page, 'E-Mail').fill(email);
  await field(page, 'Passwort').fill('ein langes Passwort');
  await press(page, 'Weiter');
  const mail = await server.inbox.take(email);
  expect(mail.subject).toMatch(/^\d{6} ist dein Evenhouse-Code$/);
  expect(mail.text).toContain('Willkommen bei Evenhouse!');
  await field(page, 'Code').fill(mail.subject.slice(0, 6));

  await page.getByRole('button', { name: 'Mit Code beitreten' }).click();
  await field(page, 'Einladungscode').fill('000000');
  await expect(page.getByRole('alert')).toContainText('Der Code ist ungültig.');
  await field(page, 'Einladungscode').fill(house.inviteCode);
  await expect(balanceCard(page)).toContainText('Du bist quitt');

  const notices = await watchSystemNotices(page);
  const everyone = (await ana.call(getBalances)).nets.map(({ userId }) => ({ id: userId }));
  await spend(ana, everyone, SOFA);
  await expect
    .poll(notices.shown)
    .toEqual(['Ana hat „Sofa“ hinzugefügt: Dein Anteil an 2.469,00\xa0€ beträgt 1.234,50\xa0€.']);
  await expect(expenseRow(page, 'Sofa')).toContainText('10. März');
  await expect(balanceCard(page)).toHaveText(/Du schuldest\s*1\.234,50\s€/);

  await page.getByLabel('Ausgabe hinzufügen', { exact: true }).click();
  await field(page, 'Betrag').fill('69,00');
  await field(page, 'Titel').fill('Lampe');
  await press(page, 'Speichern');
  await expect.poll(() => netsSeenBy(ana)).toEqual([120_000, -120_000]);
});

test('choosing Turkish switches at once and survives a reload', async ({ server, open }) => {
  const house = await server.newHouse(['Ana', 'Ben']);
  const ana = house.members[0] as TestUser;
  await spend(ana, house.members, SOFA);
  const page = await open(ana, { house });
  await expect(balanceCard(page)).toContainText('You are owed');

  await press(page, 'Settings');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  // The capital of a Turkish i keeps its dot.
  await expect(page.getByRole('heading', { name: 'Bildirimler' })).toHaveText('BİLDİRİMLER', {
    useInnerText: true,
  });
  await expect.poll(async () => (await ana.call(getMe)).language).toBe('tr');

  await press(page, 'Geri');
  await expect(page.getByRole('tab', { name: 'Harcamalar' })).toBeVisible();
  await expect(expenseRow(page, 'Sofa')).toContainText('Sen ödedin');

  await page.reload();
  await expect(balanceCard(page)).toContainText('Alacağın');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});
