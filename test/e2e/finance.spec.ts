import { readFile } from 'node:fs/promises';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { configureRole } from '@forum/core/features/meetings/roles/commands';
import type { Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { buildExpense } from '../finance/support/entry-builders';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';

const NAMES = ['Ann Archer', 'Ben Brook', 'Cy Cole'] as const;

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getBalances(page: Page, currency = 'USD') {
  return page.getByRole('group', { name: `Balances in ${currency}` }).getByRole('link');
}

function followLink(page: Page, name: string | RegExp) {
  return page.getByRole('link', { name, exact: true }).click();
}

async function chooseOption(page: Page, fieldLabel: string, optionName: string) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function chooseFile(page: Page, buttonName: string, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(file);
}

async function startExpense(page: Page, description: string, amount: string) {
  await followLink(page, 'Add expense');
  await getField(page, 'Description').fill(description);
  await getField(page, 'Amount').fill(amount);
}

async function inspectScreen(page: Page, name: string) {
  await expectAccessible(page);
  await captureScreens(page, `finance-${name}`);
}

test('$90 split among three gives balances and suggestions', { tag: '@check7' }, async ({ createForum, openAs }) => {
  const [a] = await createForum(['A', 'B', 'C']);
  const page = await openAs(a);
  await followLink(page, 'Finance');

  await startExpense(page, 'Dinner', '$90');
  await getButton(page, 'Save expense').click();

  await expect(getBalances(page)).toHaveText(['A+60.00', 'B−30.00', 'C−30.00']);
  await expect(page.getByText('B pays A 30.00')).toBeVisible();
  await expect(page.getByText('C pays A 30.00')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Dinner' })).toContainText('You +60.00');

  await getButton(page, 'Record that B paid A 30.00').dblclick();
  await expect(getButton(page, 'Record that C paid A 30.00')).toBeEnabled();
  await expect(getBalances(page)).toHaveText(['A+30.00', 'BSettled', 'C−30.00']);
  await expect(page.locator(':focus').getByRole('button', { name: /^Record that C/ })).toBeVisible();

  await getBalances(page).first().click();
  await expect(page.getByRole('link', { name: /B paid A.*−30\.00/ })).toBeVisible();
  await expect(page.getByRole('link', { name: /Dinner.*\+60\.00/ })).toBeVisible();
  await inspectScreen(page, 'balance');
});

test('a member has no Export button until they are Treasurer', { tag: '@check8' }, async ({ createForum, openAs }) => {
  const [ann, ben] = await createForum(['Ann Archer', 'Ben Brook']);
  await saveEntry(ann.sync, buildExpense(ann.memberId, 6000, [ann.memberId, ben.memberId], { date: '2025-03-01' }));
  const page = await openAs(ben, { timezoneId: 'America/Denver' });
  await followLink(page, 'Finance');

  await expect(page.getByRole('link', { name: /Dinner.*Mar 1, 2025/ })).toBeVisible();
  await expect(page.getByText(/export|import|kitty|dues/i).filter({ visible: true })).toHaveCount(0);

  await ann.sync.execute(configureRole, { role: 'treasurer', isEnabled: true, pinnedMemberId: ben.memberId });
  await getButton(page, 'Export as CSV').click();
  await chooseOption(page, 'Period', 'Choose dates');
  await page.getByLabel('First day').fill('2025-03-01');
  await page.getByLabel('Last day').fill('2025-03-31');
  await inspectScreen(page, 'export');
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export').click()]);

  expect(parse(await readFile(await download.path()), { bom: true, columns: true })).toMatchObject([
    { Date: '2025-03-01', Description: 'Dinner', 'Ben Brook: share': '30.00' },
    { Type: 'Closing balance', 'Ben Brook: balance': '-30.00' },
  ]);
});

test.describe('finance', { tag: '@finance' }, () => {
  test('a custom split with a receipt is added, corrected offline and voided', async ({ createForum, openAs }) => {
    const [, ben] = await createForum(NAMES);
    const page = await openAs(ben);
    await followLink(page, 'Finance');

    await startExpense(page, 'Boat hire', '200');
    await page.getByRole('radio', { name: 'Custom' }).click();
    await expect(page.getByText('200.00 left to assign')).toBeVisible();
    for (const name of NAMES) await getField(page, `Share of ${name}`).fill('66,67');
    await getButton(page, 'Save expense').click();
    await expect(page.getByText('0.01 too much')).toBeVisible();
    await expect(getField(page, 'Share of Cy Cole')).toHaveValue('66,67');

    await chooseFile(page, 'Add a photo', { name: 'bill.png', mimeType: 'image/png', buffer: await page.screenshot() });
    await expect(page.getByRole('img', { name: 'Receipt photo' })).toBeVisible();
    await inspectScreen(page, 'custom-split');
    await getField(page, 'Share of Cy Cole').fill('66.66');
    await getButton(page, 'Save expense').click();
    await expect(getBalances(page)).toHaveText(['Ann−66.67', 'Ben+133.33', 'Cy−66.66']);

    await followLink(page, /Boat hire/);
    await getButton(page, 'Open the receipt').click();
    await expect(page.getByRole('dialog').locator('img').last()).toBeVisible();
    await getButton(page, 'Close').click();
    await followLink(page, 'Correct');
    await getField(page, 'Amount').fill('210');
    await page.context().setOffline(true);
    await page.getByRole('radio', { name: 'Equally' }).click();
    await getButton(page, 'Save expense').click();
    await expect(page.getByText('Amount: $200.00 → $210.00')).toBeVisible();
    await page.context().setOffline(false);
    await expect(getButton(page, 'Open the receipt')).toBeVisible();
    await inspectScreen(page, 'entry');

    await getButton(page, 'Void').click();
    await getButton(page, 'Void entry').click();
    await expect(page.getByText('Voided by Ben Brook')).toBeVisible();
    await followLink(page, 'Back to Finance');
    await expect(getBalances(page)).toHaveText(['AnnSettled', 'BenSettled', 'CySettled']);
    await followLink(page, 'See all');
    await expect(page.getByRole('link', { name: /Boat hire.*Voided/ })).toBeVisible();
  });

  test('dues and a fine fill the kitty, which pays an expense', async ({ createForum, openAs }) => {
    const [ann] = await createForum(NAMES);
    const page = await openAs(ann);
    await followLink(page, 'Finance');

    await getButton(page, 'Call for dues').click();
    await getField(page, 'Description').fill('Annual dues');
    await getField(page, 'Amount each').fill('500');
    await inspectScreen(page, 'dues');
    await getButton(page, 'Save dues').click();
    await getButton(page, 'Record a fine').click();
    await getField(page, 'Description').fill('Late');
    await getField(page, 'Amount each').fill('25');
    await page.getByRole('checkbox', { name: 'Cy Cole' }).click();
    await getButton(page, 'Save fine').click();

    await getButton(page, 'Ben pays the kitty 500.00').click();
    await getField(page, 'Amount').fill('400');
    await inspectScreen(page, 'payment');
    await getButton(page, 'Save payment').click();
    await getButton(page, 'Record that Ann paid the kitty 500.00').click();
    await startExpense(page, 'Facilitator', '650');
    await chooseOption(page, 'Paid by', 'Kitty');
    await getButton(page, 'Save expense').click();
    await expect(getBalances(page)).toHaveText(['AnnSettled', 'Ben−100.00', 'Cy−525.00', 'Owed to the kitty+625.00']);
    await inspectScreen(page, 'overview');

    await followLink(page, /The kitty holds \$250\.00.*Behind: Ben, Cy/);
    await expect(page.getByRole('button', { name: /Cy Cole.*\$525\.00/ })).toBeVisible();
    await inspectScreen(page, 'kitty');
  });

  test('a Splitwise export is checked, matched and imported once', async ({ createForum, openAs }) => {
    const exportPath = 'test/finance/support/splitwise-export.csv';
    const damagedExport = Buffer.from((await readFile(exportPath, 'utf8')).replace('80.00', 'eighty'));
    const [ann] = await createForum(NAMES);
    const page = await openAs(ann);
    await followLink(page, 'Finance');
    await expect(page.getByText('No expenses yet')).toBeVisible();
    await inspectScreen(page, 'empty');
    await followLink(page, 'Import from Splitwise');

    await chooseFile(page, 'Choose file', { name: 'damaged.csv', mimeType: 'text/csv', buffer: damagedExport });
    await expect(page.getByText('Line 3: “eighty” is not an amount.')).toBeVisible();
    await inspectScreen(page, 'import-problem');
    await chooseFile(page, 'Choose file', exportPath);
    await getButton(page, 'Import 6 entries').click();
    await expect(page.getByText('Choose who this is.')).toBeVisible();
    await inspectScreen(page, 'import');
    await chooseOption(page, 'C. Cole', 'Cy Cole');
    await getButton(page, 'Import 6 entries').click();

    await expect(getBalances(page)).toHaveText(['Ann+241.50', 'Ben+192.00', 'Cy−433.50']);
    await expect(getBalances(page, 'JPY')).toHaveText(['Ann−3,333', 'Ben−3,333', 'Cy+6,666']);
    await captureScreens(page, 'finance-currencies');

    await followLink(page, 'Import from Splitwise');
    await chooseFile(page, 'Choose file', exportPath);
    await expect(page.getByText('Nothing new to import')).toBeVisible();
  });
});
