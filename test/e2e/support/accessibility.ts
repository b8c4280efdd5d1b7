import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_22_AA_TAGS).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(descriptions, `accessibility violations at ${page.url()}`).toEqual([]);
}

/** A scroll view clips what overflows it, so the page's width alone would not show text that is cut off. */
export async function expectNoHorizontalOverflow(page: Page): Promise<void> {
  const overflowingTexts = await page.evaluate(() => {
    const isInHorizontalScroller = (element) =>
      element !== null &&
      (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
        isInHorizontalScroller(element.parentElement));
    const texts = [...document.body.querySelectorAll('*')]
      .filter((element) => element.childElementCount === 0 && element.textContent && element.checkVisibility())
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1 && !isInHorizontalScroller(element))
      .map((element) => element.textContent);
    return document.documentElement.scrollWidth > innerWidth ? ['the page', ...texts] : texts;
  });
  expect.soft(overflowingTexts, `horizontal overflow at ${page.url()}`).toEqual([]);
}
