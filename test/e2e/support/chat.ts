import type { Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getMessage(page: Page, text: string | RegExp) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function submitMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function openMessageMenu(page: Page, text: string | RegExp) {
  await getMessage(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
}

export async function chooseMessageAction(page: Page, text: string | RegExp, actionName: string) {
  await openMessageMenu(page, text);
  await page.getByRole('menuitem', { name: actionName }).click();
}

/** Scrolls up, a step each frame, until "Note 0" is on screen. Returns each distance that a row moved beyond its step. */
export function listJumpsWhileScrollingToStart(page: Page) {
  return page.getByRole('region', { name: 'Messages' }).evaluate(async (list) => {
    function measureVisibleRows() {
      const rows = [...list.querySelectorAll('article')].map((row) => [
        /Note \d+/.exec(row.textContent)?.[0],
        row.getBoundingClientRect().bottom,
      ]);
      return new Map(rows.filter(([, bottom]) => bottom > 0 && bottom < innerHeight));
    }
    const jumps = [];
    let before = measureVisibleRows();
    while (!before.has('Note 0')) {
      const step = Math.min(40, list.scrollTop);
      list.scrollTop -= step;
      await new Promise(requestAnimationFrame);
      const after = measureVisibleRows();
      const commonText = [...after.keys()].find((text) => before.has(text));
      const jump = commonText ? after.get(commonText) - before.get(commonText) - step : 0;
      if (Math.abs(jump) > 2) jumps.push(jump);
      before = after;
    }
    return jumps;
  });
}
