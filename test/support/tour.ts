import { readdirSync } from 'node:fs';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { TestServer } from '../../backend/test/support/server';
import { addSample } from '../../dev/sample/index';
import type { Sample } from '../../dev/sample/sample';
import { expect, test as journey } from './journey';
import { withWebServer } from './webServer';

/** How to reach one screen. All share the sample house, so `reach` opens things and saves none. */
export interface TourScreen {
  name: string;
  /** Null for someone who is signed out. */
  as: keyof Sample['people'] | 'newcomer' | null;
  path: string | ((sample: Sample) => string | Promise<string>);
  reach?: (page: Page, sample: Sample) => Promise<unknown>;
  /** Text that is there once the screen has loaded. */
  shows: string | RegExp;
}

/** Every entry of every file in test/screens/, named `<area>-<name>`. */
export async function allScreens(): Promise<TourScreen[]> {
  const dir = new URL('../screens/', import.meta.url);
  const areas = readdirSync(dir).map(async (file) => {
    const { screens }: { screens: TourScreen[] } = await import(new URL(file, dir).href);
    return screens.map((screen) => ({
      ...screen,
      name: `${file.replace('.ts', '')}-${screen.name}`.toLowerCase().replace(/\W+/g, '-'),
    }));
  });
  return (await Promise.all(areas)).flat();
}

/** Waits until the page has stopped changing and its fonts and pictures are in. */
async function settle(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let before;
    do {
      before = document.body.innerHTML;
      await document.fonts.ready;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 150));
    } while (before !== document.body.innerHTML);
  });
}

export async function inBothThemes(
  page: Page,
  look: (theme: string) => Promise<unknown>,
): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await look(colorScheme);
  }
}

export const test = journey.extend<
  { visit: (screen: TourScreen, options?: BrowserContextOptions) => Promise<Page> },
  { furnished: { server: TestServer; sample: Sample } }
>({
  furnished: [
    ({}, use) => withWebServer(async (server) => use({ server, sample: await addSample(server) })),
    { scope: 'worker' },
  ],
  server: ({ furnished }, use) => use(furnished.server),
  visit: ({ furnished: { sample }, open }, use) =>
    use(async ({ as, path, reach, shows }, options) => {
      const housemate = as && as !== 'newcomer' ? sample.people[as] : null;
      const page = await open(as === 'newcomer' ? sample.newcomer : housemate, {
        house: housemate ? sample.house : undefined,
        path: typeof path === 'string' ? path : await path(sample),
        reducedMotion: 'reduce',
        ...options,
      });
      await reach?.(page, sample);
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
      return page;
    }),
});
