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
