import type { Page } from '@playwright/test';

/** Lists the targets that are too small for a thumb, and the text that runs out of its box. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TARGET = 44;
    const CONTROLS =
      'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const showing = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((element) =>
        element.checkVisibility({ visibilityProperty: true }),
      );
    const named = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 50);

    function isSmall(control: Element): boolean {
      const { width, height } = control.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < TARGET;
    }

    function sticksOut(text: Element): boolean {
      const shortened = getComputedStyle(text).textOverflow === 'ellipsis';
      if (!shortened && text.scrollWidth > text.clientWidth + 1) return true;
      const { left, right } = text.getBoundingClientRect();
      for (let box = text.parentElement; box; box = box.parentElement) {
        const { overflowX, borderLeftWidth } = getComputedStyle(box);
        if (overflowX === 'auto') return false;
        if (overflowX === 'visible' && borderLeftWidth === '0px') continue;
        const edges = box.getBoundingClientRect();
        if (left < edges.left - 1 || right > edges.right + 1) return true;
      }
      return false;
    }

    return [
      ...showing(CONTROLS)
        .filter(isSmall)
        .map((control) => `too small: ${named(control)}`),
      ...showing('[dir=auto]:not(input, textarea, [aria-hidden=true] *)')
        .filter(sticksOut)
        .map((text) => `overflows: ${named(text)}`),
    ];
  });
}
