import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  createCurrentMeeting,
  endMeetingNow,
  getTimer,
  startMeetingNow,
  startTurnNow,
} from '../meeting-mode/support/timer-builders';
import { addAgendaItem } from '../meetings/support/meeting-builders';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

/** Shows a ten-minute turn on the phone of the scribe. */
async function renderRunningMeeting() {
  const [nora, , mei] = await createTestForum(server, ['Nora', 'Idris', 'Mei']);
  const { id: meetingId } = await createCurrentMeeting(nora);
  const item = await addAgendaItem(nora, meetingId, 'Budget');
  await startMeetingNow(nora, meetingId);
  await startTurnNow(nora, meetingId, { agendaItemId: item.id });
  await nora.sync.waitUntilSynced();
  const device = await renderAppAs(mei, { url: `/meetings/${meetingId}/live` });
  await screen.findByText('left of 10:00');
  return { nora, meetingId, device };
}

test('the phone signals at one minute and at zero', async () => {
  const { device } = await renderRunningMeeting();
  // Online, the next heartbeat would correct the advanced clock.
  device.network.setMode('offline');
  await screen.findByText(/^Offline/);

  device.clock.advanceTime(9 * 60_000);
  await screen.findByText('Last minute');
  device.clock.advanceTime(60_000);
  await screen.findByText('Time is up');

  await waitFor(() => expect(device.timerSignal.playSignal.mock.calls).toEqual([['last-minute'], ['expired']]));
});

test('the screen stays awake until the meeting ends', async () => {
  const { nora, meetingId, device } = await renderRunningMeeting();
  await waitFor(() => expect(device.wakeLock.isHeld()).toBe(true));

  await endMeetingNow(nora, meetingId);

  await waitFor(() => expect(device.wakeLock.isHeld()).toBe(false));
});

test('a member who does not keep time has no timer controls', async () => {
  await renderRunningMeeting();

  expect(screen.getByText('Idris keeps time')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test('a meeting that is started in airplane mode syncs later', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  const { id: meetingId } = await createCurrentMeeting(nora);
  const item = await addAgendaItem(nora, meetingId, 'Budget');
  const { network } = await renderAppAs(nora, { url: `/meetings/${meetingId}` });
  await screen.findByText('Budget');
  network.setMode('offline');

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Start meeting' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Everyone agrees' }));
  await screen.findByText('left of 10:00');
  network.setMode('online');

  await waitFor(async () => expect(await getTimer(nora, meetingId)).toMatchObject({ agendaItemId: item.id }));
});
