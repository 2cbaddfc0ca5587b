import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/journey';
import { allScreens, inBothThemes, test } from '../support/tour';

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
  });
}
