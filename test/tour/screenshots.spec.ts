import { join } from 'node:path';
import { fromRoot } from '../../scripts/paths';
import { PHONE, SMALL_PHONE } from '../support/chromium';
import { allScreens, inBothThemes, test } from '../support/tour';

const OUTPUT_DIR = process.env.SCREENSHOTS_DIR ?? fromRoot('.cache/screenshots');

const SIZES = {
  small: SMALL_PHONE,
  phone: PHONE.viewport,
  desktop: { width: 1280, height: 800 },
};

for (const screen of await allScreens()) {
  for (const [size, viewport] of Object.entries(SIZES)) {
    test(`${screen.name} @${size}`, async ({ visit }) => {
      const page = await visit(screen, { viewport });
      await inBothThemes(page, (theme) =>
        page.screenshot({ path: join(OUTPUT_DIR, `${screen.name}.${size}.${theme}.png`) }),
      );
    });
  }
}
