import type { BrowserContext } from '@playwright/test';

// Chromium itself logs each refused or cut-off request, which journeys cause on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** Collects what should never happen in a browser: exceptions, logged errors and missing files. */
export function watchConsole(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (event) => problems.push(event.error().stack || event.error().message));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
      problems.push(message.text());
  });
  context.on('response', (response) => {
    const isMissingFile = response.status() === 404 && !response.url().includes('/api/');
    if (response.status() === 500 || isMissingFile)
      problems.push(`${response.status()} ${response.url()}`);
  });
}
