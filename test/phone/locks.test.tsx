import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { createTestForum } from '../support/forum';
import { stayInBackground } from './support/background';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

const MINUTE_MS = 60_000;
const APP_LOCK_TITLE = 'Private Forum is locked';

let nora;
let device;

beforeEach(async () => {
  [nora] = await createTestForum(server, ['Nora', 'Idris'], { name: 'Larkfield Forum' });
  device = createTestDevice();
});

/** Starts the app at `url` and cancels its prompt. Later prompts are approved. */
async function startAndCancelPrompt(url = '/') {
  device.unlock.verifyUser.mockResolvedValueOnce('cancelled');
  await renderAppAs(nora, { url, device });
  await waitFor(() => expect(device.unlock.verifyUser).toHaveBeenCalled());
  return screen.findByRole('button', { name: 'Unlock', busy: false });
}

async function enterPassword() {
  await fireEventAsync.changeText(await screen.findByLabelText('Password'), nora.password);
  await fireEventAsync(screen.getByLabelText('Password'), 'submitEditing');
}

test('signing in counts as the unlock', async () => {
  renderApp({ url: '/sign-in', device });

  await fireEventAsync.changeText(await screen.findByLabelText('Email'), nora.email);
  await enterPassword();

  await screen.findByText('Larkfield Forum');
  expect(device.unlock.verifyUser).not.toHaveBeenCalled();
});

test('a link that starts the app opens only after the unlock', async () => {
  const unlockButton = await startAndCancelPrompt('/members');
  expect(screen.queryByText('Idris', { includeHiddenElements: true })).toBeNull();

  await fireEventAsync.press(unlockButton);

  expect(await screen.findByText('Idris')).toBeOnTheScreen();
});

test('a navigation while locked, as from a notification, opens after the unlock', async () => {
  await startAndCancelPrompt();

  await act(async () => router.navigate('/profile'));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Unlock' }));

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('a cancelled prompt does not reopen when the app becomes active again', async () => {
  await startAndCancelPrompt();

  await stayInBackground(device, { wallMs: 1000 });

  expect(device.unlock.verifyUser).toHaveBeenCalledTimes(1);
});

test('after a failed prompt the account password unlocks the app', async () => {
  device.unlock.verifyUser.mockResolvedValue('failed');
  await renderAppAs(nora, { device });
  await screen.findByText('This device could not confirm that it’s you');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Use password instead' }));
  await enterPassword();

  expect(await screen.findByText('Larkfield Forum')).toBeOnTheScreen();
});

test('a phone with no passcode takes the account password, offline too', async () => {
  device.unlock.getSupport.mockResolvedValue('passcode-not-set');
  await renderAppAs(nora, { device });
  await screen.findByText(APP_LOCK_TITLE);
  device.network.setMode('offline');

  await enterPassword();

  await screen.findByText('Larkfield Forum');
  expect(device.unlock.verifyUser).not.toHaveBeenCalled();
});

test.each([
  ['five minutes pass', { wallMs: 5 * MINUTE_MS }],
  ['the clock is set back', { wallMs: MINUTE_MS, monotonicMs: 6 * MINUTE_MS }],
  ['the phone sleeps', { wallMs: 6 * MINUTE_MS, monotonicMs: 0 }],
])('the app locks and keeps typed text when, in the background, %s', async (_name, durations) => {
  await renderAppAs(nora, { url: '/profile', device });
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), 'Nora Quillon');
  device.unlock.verifyUser.mockResolvedValueOnce('cancelled');

  await stayInBackground(device, durations);
  await waitFor(() => expect(device.unlock.verifyUser).toHaveBeenCalledTimes(2));
  expect(screen.queryByLabelText('Your name')).toBeNull();
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Unlock', busy: false }));

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Nora Quillon');
});

test('the app switcher is protected by the system, and on iOS by a cover too', async () => {
  await renderAppAs(nora, { device });
  await screen.findByText('Larkfield Forum');

  await act(async () => device.lifecycle.setActivity('inactive'));

  expect(device.screenPrivacy.hideFromAppSwitcher).toHaveBeenCalled();
  expect(screen.queryAllByTestId('app-switcher-cover')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
