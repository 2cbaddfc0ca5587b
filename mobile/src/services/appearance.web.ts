import type { AppearanceOptions } from './appearanceOptions';

/** Makes the browser's scroll bars, toolbar and screen reader follow the app's theme and language. */
export function applyAppearance({ choice, colors, language }: AppearanceOptions): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.backdrop[0]);
}
