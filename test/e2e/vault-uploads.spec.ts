import { downloadContent } from '@forum/core/features/media/download';
import { BYTES_PER_MEGABYTE } from '@forum/core/features/media/limits';
import { mediaItems } from '@forum/core/features/media/tables';
import sharp from 'sharp';
import { readSampleFile, SAMPLE_LATITUDE } from '../support/media';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { getTiles, openVault, recordMediaRequests, renderLandscape, uploadFiles } from './support/vault';

/** The sample video followed by a `free` box, so that it has `chunkCount` chunks but plays from the first. */
async function createPaddedVideo(chunkCount: number) {
  const padding = Buffer.alloc((chunkCount - 1) * BYTES_PER_MEGABYTE);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return Buffer.concat([await readSampleFile('located.mp4'), padding]);
}

test(
  'photos arrive upright and without a location for another member',
  { tag: '@vault' },
  async ({ createForum, openAs }) => {
    const [ann, ben] = await createForum(['Ann Archer', 'Ben Baker']);
    const [annPage, benPage] = await Promise.all([openAs(ann), openAs(ben)]);
    const sidewaysPhoto = await renderLandscape()
      .rotate(-90)
      .resize(4000, 3000)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 20/1 44/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    await openVault(annPage, ann);
    await expectAccessible(annPage);
    await captureScreens(annPage, 'vault-empty');

    await uploadFiles(annPage, { 'IMG_1.HEIC': await readSampleFile('photo.heic') });
    await expect(getTiles(annPage)).toHaveCount(1);
    await uploadFiles(annPage, { 'IMG_2.jpg': sidewaysPhoto });

    await openVault(benPage, ben);
    await expect(getTiles(benPage)).toHaveCount(2);
    await expect(getTiles(benPage).last().locator('img')).toHaveJSProperty('naturalWidth', 320);
    await getTiles(benPage).first().click();
    await expect(benPage.getByRole('dialog').locator('img').last()).toHaveJSProperty('naturalHeight', 4000);

    await ben.sync.waitUntilSynced();
    const [heicRow, uprightRow] = await ben.sync.listRows(mediaItems);
    expect(heicRow.mimeType).toBe('image/jpeg');
    expect(uprightRow).toMatchObject({ width: 3000, height: 4000 });
    expect(await sharp(await downloadContent(ben.client.session, uprightRow)).metadata()).not.toHaveProperty('exif');
  },
);

test(
  'another member plays and seeks a video before all of it has arrived',
  { tag: '@vault' },
  async ({ createForum, openAs, browserErrors }) => {
    const [ann, ben] = await createForum(['Ann Archer', 'Ben Baker']);
    const [annPage, benPage] = await Promise.all([openAs(ann), openAs(ben, WITH_SERVICE_WORKER)]);
    await openVault(annPage, ann);
    await uploadFiles(annPage, { 'toast.mp4': await createPaddedVideo(12) });
    await waitForServiceWorker(benPage);
    // The last chunk is never answered.
    await benPage.context().route('**/parts/11', () => undefined);

    await openVault(benPage, ben);
    await expect(getTiles(benPage, 'Video')).toHaveText('0:08');
    await getTiles(benPage, 'Video').click();
    const video = benPage.locator('video');
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await video.evaluate((element) => (element.currentTime = 7.5));
    await expect(video).toHaveJSProperty('ended', true);
    await expectAccessible(benPage);
    await captureScreens(benPage, 'vault-video');

    await test.step('its address stops working when the viewer closes', async () => {
      const videoUrl = await video.evaluate((element) => element.currentSrc);
      await benPage.getByRole('button', { name: 'Close' }).click();
      await expect(video).toHaveCount(0);
      browserErrors.allowError(/status of 404.*sealed-video/);
      expect(await benPage.evaluate(async (url) => (await fetch(url)).status, videoUrl)).toBe(404);
    });

    await test.step('it also plays without a service worker', async () => {
      await getTiles(annPage, 'Video').click();
      await expect.poll(() => annPage.locator('video').evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    });

    await ben.sync.waitUntilSynced();
    const [row] = await ben.sync.listRows(mediaItems);
    expect(Buffer.from(await downloadContent(ben.client.session, row)).includes(SAMPLE_LATITUDE)).toBe(false);
  },
);

test(
  'dropped files that are too large or are not media are refused before sending',
  { tag: '@vault' },
  async ({ createForum, openAs }) => {
    const [ann] = await createForum(['Ann Archer']);
    const page = await openAs(ann, { viewport: VIEWPORTS.laptop });
    const mediaRequests = recordMediaRequests(page);
    await openVault(page, ann);

    const dataTransfer = await page.evaluateHandle((byteCount) => {
      const megabyte = new Blob([new Uint8Array(byteCount)]);
      const transfer = new DataTransfer();
      transfer.items.add(new File(['\0\0\0\x18ftypisom', ...Array(501).fill(megabyte)], 'keynote.mp4'));
      transfer.items.add(new File(['%PDF-1.7'], 'minutes.jpg', { type: 'image/jpeg' }));
      return transfer;
    }, BYTES_PER_MEGABYTE);
    await page.getByRole('main').dispatchEvent('dragover', { dataTransfer });
    await expect(page.getByText('Drop to add to the vault')).toBeVisible();
    await captureScreens(page, 'vault-drop');
    await page.getByRole('main').dispatchEvent('drop', { dataTransfer });

    await expect(page.getByText('A video can be up to 500 MB.')).toBeVisible();
    await expect(page.getByText('This file is not a photo or video.')).toBeVisible();
    expect(mediaRequests).toEqual([]);
  },
);

test(
  'an upload is cancelled or retried, and offline a viewed photo still shows',
  { tag: '@vault' },
  async ({ createForum, openAs }) => {
    const [ann] = await createForum(['Ann Archer']);
    const page = await openAs(ann);
    const photo = await renderLandscape().png().toBuffer();
    await openVault(page, ann);

    await page.route('**/parts/2?*', () => undefined);
    await uploadFiles(page, { 'stalled.mp4': await createPaddedVideo(3) });
    await expect(page.getByRole('progressbar', { name: 'Uploading stalled.mp4' })).toHaveAttribute(
      'aria-valuenow',
      '75',
    );
    await page.route('**/parts/0?*', (route) => route.abort('internetdisconnected'));
    await uploadFiles(page, { 'lake.png': photo });
    await expect(page.getByRole('button', { name: 'Retry upload' })).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'vault-uploads');

    await page.getByRole('button', { name: 'Cancel upload of stalled.mp4' }).click();
    await page.unroute('**/parts/0?*');
    await page.getByRole('button', { name: 'Retry upload' }).click();
    await expect(page.getByRole('group', { name: 'Uploads' })).toBeHidden();
    await expect(getTiles(page, 'Video')).toHaveCount(0);

    await page.context().setOffline(true);
    await getTiles(page).click();
    await expect(page.getByRole('dialog').locator('img').last()).toHaveJSProperty('naturalWidth', 1500);
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Upload', exact: true }).click();
    await expect(page.getByText('Needs connection')).toBeVisible();
  },
);
