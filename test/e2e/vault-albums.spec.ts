import { addTestVaultItem, createTestPhoto } from '../support/media';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { getTiles, openVault, recordMediaRequests, renderLandscape } from './support/vault';

test(
  'a member tags, moves, views and deletes items, and manages an album',
  { tag: '@vault' },
  async ({ createForum, openAs }) => {
    const [ann, ben] = await createForum(['Ann Archer', 'Ben Baker']);
    for (const [seed, palette] of ['mist', 'noon', 'autumn', 'sunset', 'dawn'].entries()) {
      const jpeg = await renderLandscape({ palette, seed, hasLake: seed > 2 })
        .resize(640, 480)
        .jpeg()
        .toBuffer();
      await addTestVaultItem(seed === 0 ? ben : ann, createTestPhoto(jpeg));
    }
    const page = await openAs(ben);
    const clickButton = (name) => page.getByRole('button', { name, exact: true }).last().click();
    await openVault(page, ben);

    async function selectTiles(indexes) {
      await clickButton('Select');
      for (const index of indexes) await getTiles(page, 'Photo', 'checkbox').nth(index).check();
    }

    await test.step('tag two items and filter by the tag', async () => {
      await selectTiles([0, 1]);
      await expectAccessible(page);
      await captureScreens(page, 'vault-selection');
      await clickButton('Tag');
      await page.getByLabel('New tags').fill('Lake, Retreat');
      await clickButton('Save tags');
      await page.getByRole('radio', { name: 'Lake' }).check();
      await expect(getTiles(page)).toHaveCount(2);
      await page.getByRole('radio', { name: 'All' }).check();
    });

    await test.step('move three items to a new album', async () => {
      await selectTiles([0, 1, 2]);
      await clickButton('Move');
      await clickButton('New album');
      await page.getByLabel('Album name').fill('Retreat');
      await clickButton('Create album');
      await expect(page.getByRole('link', { name: 'Retreat, 3 items' })).toBeVisible();
      await captureScreens(page, 'vault');
      await page.getByRole('link', { name: 'Retreat, 3 items' }).click();
      await expect(getTiles(page)).toHaveCount(3);
    });

    await test.step('step through the viewer by key and swipe, zoom, and remove a tag', async () => {
      await getTiles(page).first().click();
      await expect(page.getByText('1 of 3')).toBeVisible();
      await page.keyboard.press('ArrowRight');
      await expect(page.getByText('2 of 3 · Retreat · Lake, Retreat')).toBeVisible();
      await expectAccessible(page);
      await captureScreens(page, 'vault-viewer');
      await clickButton('Tag');
      await page.getByRole('checkbox', { name: 'Retreat' }).uncheck();
      await captureScreens(page, 'vault-tags');
      await clickButton('Save tags');
      await expect(page.getByText('2 of 3 · Retreat · Lake', { exact: true })).toBeVisible();
      await expect(page.getByLabel('New tags')).toBeHidden();

      await page.mouse.move(300, 400);
      await page.mouse.down();
      await page.mouse.move(100, 400, { steps: 4 });
      await page.mouse.up();
      await expect(page.getByText('3 of 3')).toBeVisible();
      await clickButton('Zoom');
      const photo = page.getByRole('img', { name: 'Photo' });
      await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(2 * page.viewportSize().width);
      await page.keyboard.press('Escape');
    });

    await test.step('rename the album by keyboard and delete it, which keeps its items', async () => {
      await page.getByRole('button', { name: 'Album options' }).press('Enter');
      await expect(page.getByRole('menuitem', { name: 'Rename album' })).toBeFocused();
      await page.keyboard.press('Enter');
      await expect(page.getByLabel('Album name')).toBeFocused();
      await page.getByLabel('Album name').fill('Lake retreat');
      await page.keyboard.press('Enter');
      await expect(page.getByRole('button', { name: 'Album options' })).toBeFocused();
      await expect(page.getByRole('heading', { name: 'Lake retreat' })).toBeVisible();
      await captureScreens(page, 'vault-album');
      await clickButton('Album options');
      await page.getByRole('menuitem', { name: 'Delete album' }).click();
      await expect(page.getByText('Its photos and videos stay in the vault.')).toBeVisible();
      await clickButton('Delete album');
      await expect(page).toHaveURL('/vault');
      await expect(getTiles(page)).toHaveCount(5);
    });

    await test.step("deleting a selection keeps other members' items", async () => {
      await clickButton('Select');
      await clickButton('Select all');
      await clickButton('Delete');
      await expect(page.getByText('The 4 items added by others will stay.')).toBeVisible();
      await clickButton('Delete');
      await expect(getTiles(page)).toHaveCount(4);
    });
  },
);

test('a long grid fetches only the thumbnails near the screen', { tag: '@vault' }, async ({ createForum, openAs }) => {
  const [ann] = await createForum(['Ann Archer']);
  const photo = createTestPhoto(await renderLandscape().resize(64).jpeg().toBuffer());
  await Promise.all(Array.from({ length: 120 }, () => addTestVaultItem(ann, photo)));
  const page = await openAs(ann);
  const mediaRequests = recordMediaRequests(page);

  await openVault(page, ann);

  await expect(page.getByText('120 items')).toBeVisible();
  await expect(getTiles(page).last().locator('img')).toBeAttached();
  expect(mediaRequests.length).toBeLessThan(60);
});
