import { readdirSync } from 'node:fs';
import type { BrowserContextOptions, Page, Route } from '@playwright/test';
import type { TestServer, TestUser } from '../../backend/test/support/server';
import { addSample } from '../../dev/sample/index';
import type { Sample } from '../../dev/sample/sample';
import { expect, test as journey } from './journey';
import { withWebServer } from './webServer';

const HOUSE_LISTS = /\/api\/houses\/[^/]+\/(?!members)/;

interface Visitor {
  user: TestUser | null;
  house?: { id: string };
}

/** How to reach one screen. All share the sample house, so `reach` opens things and saves none. */
export interface TourScreen {
  name: string;
  /** Null for someone who is signed out; a function for a member of another house. */
  as: keyof Sample['people'] | 'newcomer' | null | ((server: TestServer) => Promise<Visitor>);
  path: string | ((sample: Sample, server: TestServer) => string | Promise<string>);
  /** Answers the requests for a house's lists in place of the server. */
  lists?: (route: Route) => unknown;
  reach?: (page: Page, sample: Sample) => Promise<unknown>;
  /** Text that is there once the screen has loaded. */
  shows: string | RegExp;
}

export function tap(name: string | RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).first().click();
}

async function visitorFor(
  { as }: TourScreen,
  sample: Sample,
  server: TestServer,
): Promise<Visitor> {
  if (typeof as === 'function') return as(server);
  if (as === 'newcomer') return { user: sample.newcomer };
  return as ? { user: sample.people[as], house: sample.house } : { user: null };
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
export async function settle(page: Page): Promise<void> {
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
  {
    visit: (
      screen: TourScreen,
      options?: BrowserContextOptions & { textScale?: number },
    ) => Promise<Page>;
  },
  { furnished: { server: TestServer; sample: Sample } }
>({
  furnished: [
    ({}, use) => withWebServer(async (server) => use({ server, sample: await addSample(server) })),
    { scope: 'worker' },
  ],
  server: ({ furnished }, use) => use(furnished.server),
  visit: ({ furnished: { sample, server }, open }, use) =>
    use(async (screen, { textScale = 1, ...options } = {}) => {
      const { path, lists, reach, shows } = screen;
      const { user, house } = await visitorFor(screen, sample, server);
      const page = await open(user, {
        house,
        prepare: async (blank) => {
          if (lists) await blank.route(HOUSE_LISTS, lists);
          const browser = await blank.context().newCDPSession(blank);
          await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
        },
        path: typeof path === 'string' ? path : await path(sample, server),
        reducedMotion: 'reduce',
        ...options,
      });
      await reach?.(page, sample);
      await expect(page.getByText(shows).filter({ visible: true }).first()).toBeVisible();
      return page;
    }),
});
