import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createTestForum } from '../support/forum';
import { stayInBackground } from './support/background';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

const VAULT_LOCK_TITLE = 'The vault is locked';
const APP_PROMPT = 'Unlock Private Forum';
const VAULT_PROMPT = 'Open the vault';

let nora;
let device;

beforeEach(async () => {
  [nora] = await createTestForum(server, ['Nora']);
  device = createTestDevice();
});

const listPrompts = () => device.unlock.verifyUser.mock.calls.map(([{ promptMessage }]) => promptMessage);

async function waitUntilVaultOpens() {
  await waitFor(() => expect(listPrompts().at(-1)).toBe(VAULT_PROMPT));
  await waitFor(() => expect(screen.queryAllByText(VAULT_LOCK_TITLE).length).toBe(0));
}

async function openVault() {
  await renderAppAs(nora, { url: '/vault', device });
  await waitUntilVaultOpens();
}

test('after five minutes in the background the vault asks again, after the app', async () => {
  await openVault();

  await stayInBackground(device, { wallMs: 300_000 });

  await waitFor(() => expect(listPrompts()).toEqual([APP_PROMPT, VAULT_PROMPT, APP_PROMPT, VAULT_PROMPT]));
});

test('a vault that is not on screen does not prompt', async () => {
  await openVault();
  await act(async () => router.navigate('/more'));

  await stayInBackground(device, { wallMs: 300_000 });
  await screen.findByText('App lock');

  expect(listPrompts()).toEqual([APP_PROMPT, VAULT_PROMPT, APP_PROMPT]);
});

test('the vault stays shut until the phone has a passcode', async () => {
  device.unlock.getSupport.mockResolvedValue('passcode-not-set');
  await renderAppAs(nora, { url: '/vault', device });
  await fireEventAsync.changeText(await screen.findByLabelText('Password'), nora.password);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Unlock' }));
  await screen.findByText('Set a passcode to open the vault');
  expect(screen.queryByRole('button', { name: 'Unlock' })).toBeNull();

  device.unlock.getSupport.mockResolvedValue('screen-lock');
  await stayInBackground(device, { wallMs: 30_000 });

  await waitUntilVaultOpens();
});

test('screen capture is blocked until the member leaves the vault', async () => {
  const { blockCapture, allowCapture } = device.screenPrivacy;
  const getBlockCount = () => blockCapture.mock.calls.length - allowCapture.mock.calls.length;
  await openVault();
  expect(getBlockCount()).toBe(1);

  await act(async () => router.navigate('/more'));

  expect(getBlockCount()).toBe(0);
});
