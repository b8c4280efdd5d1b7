import { BYTES_PER_MEGABYTE } from '@forum/core/features/media/limits';
import { mediaItems } from '@forum/core/features/media/tables';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { createTestForum } from '../support/forum';
import { addTestVaultItem, readSampleFile } from '../support/media';
import { androidTest, pressBackButton } from './support/back-button';
import { createPickedFile } from './support/device/media';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

const PHOTO_TILE = { name: /^Photo, Nora/ };

/** Approves the app lock's prompt and cancels the vault's. Returns a mock that is called for each cancellation. */
function cancelVaultPrompts({ unlock }) {
  const cancelPrompt = jest.fn(() => 'cancelled');
  unlock.verifyUser.mockImplementation(async ({ promptMessage }) =>
    promptMessage === 'Open the vault' ? cancelPrompt() : 'verified',
  );
  return cancelPrompt;
}

function spyOnMediaRequests({ network }) {
  const fetchSpy = jest.spyOn(network, 'fetch');
  return () => fetchSpy.mock.calls.map(([url]) => url).filter((url) => url.includes('/api/media/'));
}

async function openEmptyVault() {
  const [nora] = await createTestForum(server, ['Nora']);
  const device = await renderAppAs(nora, { url: '/vault' });
  await screen.findByText('Nothing here yet');
  return { nora, device };
}

function pressUpload() {
  return act(async () => fireEvent.press(screen.getByRole('button', { name: 'Upload' })));
}

test.each([
  ['the vault', () => '/vault'],
  ["a photo's link", ({ id }) => `/vault?item=${id}`],
])('check 6: cancelling the prompt at %s shows no media and requests none', async (_, getUrl) => {
  const [nora] = await createTestForum(server, ['Nora']);
  const photo = await addTestVaultItem(nora);
  const device = createTestDevice();
  const cancelPrompt = cancelVaultPrompts(device);
  const listMediaRequests = spyOnMediaRequests(device);

  await renderAppAs(nora, { url: getUrl(photo), device });
  await waitFor(() => expect(cancelPrompt).toHaveBeenCalled());

  expect(await screen.findByRole('button', { name: 'Unlock', busy: false })).toBeOnTheScreen();
  expect(screen.queryByRole('button', PHOTO_TILE)).toBeNull();
  expect(device.media.openUris.size).toBe(0);
  expect(listMediaRequests()).toEqual([]);
});

test('after a force-quit inside the vault it is locked again', async () => {
  const { nora, device } = await openEmptyVault();
  await act(() => addTestVaultItem(nora));
  await waitFor(() => expect(device.media.openUris.size).toBe(1));
  const cancelPrompt = cancelVaultPrompts(device);
  const listMediaRequests = spyOnMediaRequests(device);

  screen.unmount();
  renderApp({ url: '/vault', device });
  await waitFor(() => expect(cancelPrompt).toHaveBeenCalled());

  expect(screen.getByText('The vault is locked')).toBeOnTheScreen();
  expect(device.media.openUris.size).toBe(0);
  expect(listMediaRequests()).toEqual([]);
});

androidTest('the back button ends a selection and stays in the vault', async () => {
  const { nora } = await openEmptyVault();
  await act(() => addTestVaultItem(nora));
  await fireEventAsync(await screen.findByRole('button', PHOTO_TILE), 'longPress');
  await screen.findByText('1 selected');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

test('a photo from the library reaches the forum', async () => {
  const { nora } = await openEmptyVault();

  await pressUpload();

  expect(await screen.findByRole('button', PHOTO_TILE)).toBeOnTheScreen();
  await waitFor(async () => expect(await nora.sync.listRows(mediaItems)).toMatchObject([{ kind: 'photo' }]));
});

test('an uploaded video is handed to the player as a decrypted file', async () => {
  const { device } = await openEmptyVault();
  device.media.pickFiles.mockResolvedValue([createPickedFile('IMG_2.MOV', await readSampleFile('located.mov'))]);

  await pressUpload();
  fireEvent.press(await screen.findByRole('button', { name: /^Video, Nora/ }));

  const expectedSource = { uri: expect.stringContaining('file:///decrypted/'), useCaching: false };
  await waitFor(() => expect(useVideoPlayer).toHaveBeenCalledWith(expectedSource));
});

test('a 501 MB video is refused before sending', async () => {
  const { device } = await openEmptyVault();
  const video = createPickedFile('IMG_3.MOV', await readSampleFile('located.mov'));
  device.media.pickFiles.mockResolvedValue([{ ...video, byteCount: 501 * BYTES_PER_MEGABYTE }]);
  const listMediaRequests = spyOnMediaRequests(device);

  await pressUpload();

  expect(await screen.findByText('A video can be up to 500 MB.')).toBeOnTheScreen();
  expect(listMediaRequests()).toEqual([]);
});

test('a photo that the phone cannot decode gets a clear error', async () => {
  const { device } = await openEmptyVault();
  jest.spyOn(device.media, 'encodePhoto').mockRejectedValue(new Error('Could not load the image'));

  await pressUpload();

  expect(await screen.findByText(/This file is damaged/)).toBeOnTheScreen();
});

test('a denied photo permission is explained', async () => {
  const { device } = await openEmptyVault();
  device.media.pickFiles.mockResolvedValue('denied');

  await pressUpload();

  expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an upload that loses its connection resumes by itself', async () => {
  const { device } = await openEmptyVault();
  device.media.pickFiles.mockImplementation(async () => {
    device.network.setMode('offline');
    return [createPickedFile()];
  });
  await pressUpload();
  await screen.findByRole('button', { name: 'Retry upload' });

  device.network.setMode('online');

  expect(await screen.findByRole('button', PHOTO_TILE)).toBeOnTheScreen();
});
