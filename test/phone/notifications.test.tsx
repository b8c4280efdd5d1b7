import { removeMember } from '@forum/core/features/membership/operations';
import { updateReadMarkers } from '@forum/core/features/notifications/tables';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { sendText } from '../chat/support';
import { createMeeting } from '../meetings/support/meeting-builders';
import { createTestForum } from '../support/forum';
import { MONTH, writeAndShare } from '../updates/support';
import { stayInBackground } from './support/background';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

let idris;
let nora;
let device;
let notifications;

beforeEach(async () => {
  [idris, nora] = await createTestForum(server, ['Idris', 'Nora'], { name: 'Larkfield Forum' });
  device = createTestDevice();
  notifications = device.notifications;
});

async function renderWithPermission(url = '/') {
  notifications.state.permission = 'granted';
  await renderAppAs(nora, { url, device });
  await waitFor(() => expect(notifications.replaceReminders).toHaveBeenCalled());
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, busy: false }));
}

test('asks for permission only after the member accepts the offer', async () => {
  await createMeeting(idris);
  await renderAppAs(nora, { url: '/meetings', device });
  await screen.findByText('Get a reminder beforehand');
  expect(notifications.requestPermission).not.toHaveBeenCalled();

  await pressButton('Notify me');

  await waitFor(() => expect(notifications.state.reminders).toHaveLength(2));
});

test('a declined offer disappears without the system prompt', async () => {
  await renderAppAs(nora, { url: '/chat', device });

  await pressButton('No thanks');

  expect(screen.queryByText('Know when someone writes')).toBeNull();
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('a tap opens the thread only after the unlock', async () => {
  await renderWithPermission();
  await screen.findByText('Larkfield Forum');
  device.unlock.verifyUser.mockResolvedValueOnce('cancelled');
  await stayInBackground(device, { wallMs: 0, monotonicMs: 6 * 60_000 });
  await sendText(idris, 'The offer came in', { recipientId: nora.memberId });
  await waitFor(() => expect(notifications.state.displayed).toHaveLength(1));

  await act(async () => notifications.tapNotification(notifications.state.displayed[0].path));
  expect(screen.queryByLabelText('Message')).toBeNull();
  await pressButton('Unlock');

  expect(await screen.findByText('The offer came in')).toBeOnTheScreen();
});

test('a tap that starts the app opens the meeting only after the unlock', async () => {
  const meeting = await createMeeting(idris);
  device.unlock.verifyUser.mockResolvedValueOnce('cancelled');
  notifications.tapNotification(`/meetings/${meeting.id}`);

  await renderWithPermission();
  expect(screen.queryByText(meeting.title, { includeHiddenElements: true })).toBeNull();
  await pressButton('Unlock');

  expect(await screen.findByRole('link', { name: 'Back to Meetings' })).toBeOnTheScreen();
  expect(screen.getByText(meeting.title)).toBeOnTheScreen();
});

test('a tap on the check-in reminder returns to the Wellness tab', async () => {
  await renderWithPermission();
  await screen.findByText('Larkfield Forum');
  await act(async () => router.push('/notifications'));
  await screen.findByText('On this device');

  await act(async () => notifications.tapNotification('/wellness'));

  expect(await screen.findByRole('button', { name: /^Save/ })).toBeOnTheScreen();
  expect(router.canDismiss()).toBe(false);
});

test('a denied permission leads to the system settings', async () => {
  notifications.requestPermission.mockResolvedValue('denied');
  await renderAppAs(nora, { url: '/notifications', device });

  await pressButton('Turn on notifications');
  await pressButton('Open Settings');

  expect(notifications.openSettings).toHaveBeenCalled();
  expect(notifications.replaceReminders).not.toHaveBeenCalled();
});

test('a permission granted in the system settings applies on return', async () => {
  notifications.state.permission = 'denied';
  await renderAppAs(nora, { url: '/notifications', device });
  await screen.findByText('Notifications are blocked');

  notifications.state.permission = 'granted';
  await stayInBackground(device, { wallMs: 1000 });

  expect(await screen.findByRole('switch', { name: 'Messages' })).toBeChecked();
});

test('a device without notifications still offers the emails', async () => {
  notifications.state.permission = 'unavailable';

  await renderAppAs(nora, { url: '/notifications', device });

  expect(await screen.findByText('Notifications aren’t available here')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'The day before a meeting' })).toBeChecked();
});

test('a failed notification is logged, and the next one shows', async () => {
  const error = new Error('The notification service is unavailable');
  device.logError = jest.fn();
  notifications.showNotification.mockRejectedValueOnce(error);
  await renderWithPermission();

  await sendText(idris, 'First');
  await waitFor(() => expect(device.logError).toHaveBeenCalledWith('Failed to update notifications', error));
  await sendText(idris, 'Second');

  await waitFor(() => expect(notifications.state.displayed).toHaveLength(1));
});

test('the end of the membership clears the reminders', async () => {
  await createMeeting(idris);
  await renderWithPermission();
  expect(notifications.state.reminders).toHaveLength(2);

  await removeMember(idris.client.session, nora.memberId);

  await waitFor(() => expect(notifications.state.reminders).toEqual([]));
});

test('opening a month’s updates marks them read', async () => {
  await writeAndShare(idris, { topic: 'Succession' });

  await renderAppAs(nora, { url: `/updates/${MONTH}`, device });

  await waitFor(async () => expect(await nora.sync.listRows(updateReadMarkers)).toMatchObject([{ month: MONTH }]));
});
