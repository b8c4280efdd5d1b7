import { MINUTE_MS } from '@forum/core/time/plain-date';
import { addTestVaultItem, createTestPhoto } from '../support/media';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { enrollPasskey, stayInBackground, unlockWithPassword } from './support/locks';
import { captureScreens } from './support/screens';
import { getTiles, openVault, recordMediaRequests, renderLandscape } from './support/vault';

const DECRYPTED_MEDIA = 'img[src^="blob:"], video';

async function addPhoto(member) {
  return addTestVaultItem(member, createTestPhoto(await renderLandscape().resize(640, 480).jpeg().toBuffer()));
}

function getLockHeading(page) {
  return page.getByRole('heading', { name: 'The vault is locked' });
}

test('cancelling the prompt shows no media and requests none', { tag: '@check6' }, async ({ createForum, openAs }) => {
  const [ann, ben] = await createForum(['Ann Archer', 'Ben Baker']);
  await addPhoto(ann);
  const page = await openAs(ben);
  const mediaRequests = recordMediaRequests(page);
  const authenticator = await enrollPasskey(page, ben);
  await authenticator.holdPrompts();

  await page.getByRole('link', { name: 'Vault' }).click();
  await authenticator.cancelPrompt();

  await expect(getLockHeading(page)).toBeVisible();
  await expectAccessible(page);
  await captureScreens(page, 'vault-locked');
  await expect(page.locator(DECRYPTED_MEDIA)).toHaveCount(0);
  expect(mediaRequests).toEqual([]);

  await test.step('approving the prompt shows the photo', async () => {
    await authenticator.approvePrompts();
    await page.getByRole('button', { name: 'Unlock with passkey' }).click();
    await expect(page.locator(DECRYPTED_MEDIA)).toHaveJSProperty('naturalWidth', 640);
    expect(mediaRequests).not.toEqual([]);
  });
});

test(
  "a reload inside the vault and a photo's link both stay locked",
  { tag: '@vault' },
  async ({ createForum, openAs }) => {
    const [ann] = await createForum(['Ann Archer']);
    await addPhoto(ann);
    const page = await openAs(ann);
    await openVault(page, ann);
    await getTiles(page).click();
    await expect(page.getByRole('dialog').locator(DECRYPTED_MEDIA)).toHaveCount(2);
    const mediaRequests = recordMediaRequests(page);

    await page.reload();
    await expect(getLockHeading(page)).toBeVisible();
    await expect(page.locator(DECRYPTED_MEDIA)).toHaveCount(0);

    const uncachedPhoto = await addPhoto(ann);
    await page.goto(`/vault?item=${uncachedPhoto.id}`);
    await expect(getLockHeading(page)).toBeVisible();
    expect(mediaRequests).toEqual([]);

    await unlockWithPassword(page, ann);
    await expect(page.getByRole('dialog').locator(DECRYPTED_MEDIA)).toHaveCount(2);
  },
);

test(
  'decrypted photos are released when the vault locks',
  { tag: '@vault' },
  async ({ createForum, openAs, browserErrors }) => {
    const [ann] = await createForum(['Ann Archer']);
    await addPhoto(ann);
    const page = await openAs(ann);
    await openVault(page, ann);
    await getTiles(page).click();
    await expect(page.locator(DECRYPTED_MEDIA)).toHaveCount(3);
    const urls = await page.locator(DECRYPTED_MEDIA).evaluateAll((images) => images.map(({ src }) => src));

    await stayInBackground(page, 6 * MINUTE_MS);

    await expect(page.locator(DECRYPTED_MEDIA)).toHaveCount(0);
    browserErrors.allowError(/ERR_FILE_NOT_FOUND/);
    for (const url of urls)
      await expect(page.evaluate((blobUrl) => fetch(blobUrl), url)).rejects.toThrow('Failed to fetch');
  },
);
