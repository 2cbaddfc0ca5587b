import { fromRoot } from '../../../scripts/paths';
import { allScreens, inBothThemes, test } from '../../support/tour';

const SHOWN = {
  'expenses-list': 'light',
  'balances-overview': 'light',
  'chores-wheel': 'light',
  'chat-messages': 'dark',
};

test('the picture in the README', async ({ visit, browser }) => {
  const screens = await allScreens();
  let images = '';
  for (const [name, wanted] of Object.entries(SHOWN)) {
    const page = await visit(screens.find((screen) => screen.name === name)!);
    await inBothThemes(page, async (theme) => {
      if (theme !== wanted) return;
      const png = (await page.screenshot()).toString('base64');
      images += `<img src="data:image/png;base64,${png}" style="border-radius:32px;border:1px solid #0002">`;
    });
  }
  const sheet = await browser.newPage({ viewport: { width: 1700, height: 900 } });
  await sheet.setContent(`<main style="display:inline-flex;gap:20px">${images}</main>`);
  await sheet
    .getByRole('main')
    .screenshot({ path: fromRoot('docs/screens.png'), omitBackground: true });
  await sheet.close();
});
