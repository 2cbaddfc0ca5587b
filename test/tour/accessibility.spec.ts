import { AxeBuilder } from '@axe-core/playwright';
import { SMALL_PHONE } from '../support/chromium';
import { expect } from '../support/journey';
import { layoutFaults } from '../support/layoutFaults';
import { allScreens, inBothThemes, settle, test } from '../support/tour';

for (const screen of await allScreens()) {
  test(`${screen.name} has no accessibility violation`, async ({ visit }) => {
    const page = await visit(screen);
    await inBothThemes(page, async (theme) => {
      // The app has no frames, so axe needs no second page to merge their results in.
      const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
      const { violations } = await axe.analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes
          .slice(0, 3)
          .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
      );
      expect.soft(found, `in the ${theme} theme`).toEqual([]);
    });
    await page.setViewportSize(SMALL_PHONE);
    await settle(page);
    expect(await layoutFaults(page), 'on a small phone').toEqual([]);
  });

  if (screen.name.startsWith('crowded-')) {
    test(`${screen.name} holds text at twice its size`, async ({ visit }) => {
      const page = await visit(screen, { textScale: 2 });
      await settle(page);
      await expect(page.locator('[style*="font-size: 32px"]').first(), 'body text').toBeAttached();
      expect(await layoutFaults(page)).toEqual([]);
    });
  }
}

test('Expenses shows five rows between the balance and the banner', async ({ visit }) => {
  const page = await visit({ name: 'expenses', as: 'jonas', path: '/', shows: 'Thai takeaway' });
  await settle(page);
  const fifth = await page
    .getByRole('button', { name: / paid / })
    .nth(4)
    .boundingBox();
  const banner = await page.getByRole('button', { name: 'Remove ads' }).boundingBox();
  expect(fifth!.y + fifth!.height).toBeLessThan(banner!.y);
});
