import type { BrowserContext } from '@playwright/test';

// Chromium logs each refused or cut-off request, which journeys cause on purpose, and Playwright
// logs the service worker that it blocks.
const NOT_FROM_THE_APP =
  /^(Failed to load resource|WebSocket connection to|Service Worker registration blocked)/;

/** Collects what should never happen in a browser: exceptions, errors, warnings and missing files. */
export function watchConsole(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (event) => problems.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !NOT_FROM_THE_APP.test(message.text()))
      problems.push(message.text());
  });
  context.on('response', (response) => {
    const isMissingFile = response.status() === 404 && !response.url().includes('/api/');
    if (response.status() === 500 || isMissingFile)
      problems.push(`${response.status()} ${response.url()}`);
  });
}
