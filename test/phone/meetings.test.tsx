import { cancelMeeting, editMeeting } from '@forum/core/features/meetings/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { buildMeeting, createMeeting, getMinutes } from '../meetings/support/meeting-builders';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

async function addMeetingToCalendar() {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  const meeting = await createMeeting(nora);
  const { calendar } = await renderAppAs(idris, { url: `/meetings/${meeting.id}` });
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Add to calendar' }));
  await screen.findByText('In your calendar');
  return { nora, meeting, getLastWrites: () => calendar.writeEntries.mock.lastCall[0] };
}

/** Schedules a meeting from the list, and returns to the list. Returns the scribe's label on the meeting's screen. */
async function scheduleNextMeeting() {
  await fireEventAsync.press((await screen.findAllByRole('link', { name: 'Schedule meeting' }))[0]);
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Save meeting' }));
  const scribeLabel = (await screen.findByRole('button', { name: /^Scribe:/ })).props.accessibilityLabel;
  await fireEventAsync.press(screen.getByRole('link', { name: 'Back to Meetings' }));
  return scribeLabel;
}

test('check 3: in four meetings, each of four members is scribe once', async () => {
  const [nora] = await createTestForum(server, ['Nora', 'Idris', 'Mei', 'Tomas']);
  await renderAppAs(nora, { url: '/meetings' });
  const scribeLabels = [];

  for (let index = 0; index < 4; index += 1) scribeLabels.push(await scheduleNextMeeting());

  expect(scribeLabels.sort()).toEqual(['Scribe: Idris', 'Scribe: Mei', 'Scribe: Nora', 'Scribe: Tomas']);
});

test('check 9: an action in locked minutes appears on its owner’s Home', async () => {
  const [moderator, owner] = await createTestForum(server, ['A', 'B']);
  const meeting = await createMeeting(moderator);
  await renderAppAs(moderator, { url: `/meetings/${meeting.id}/minutes` });

  await fireEventAsync.changeText(await screen.findByLabelText('Minutes'), 'Action: send deck @B');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Lock minutes' }));
  await screen.findByText('Lock the minutes?');
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Lock minutes' }).at(-1));
  await screen.findByText('Summary');
  await screen.unmountAsync();
  await renderAppAs(owner);

  expect(await screen.findByRole('checkbox', { name: 'Send deck' })).not.toBeChecked();
});

test('a meeting is saved, with a notice, when calendar access is denied', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  const { calendar } = await renderAppAs(nora, { url: '/meetings/new' });
  calendar.requestAccess.mockResolvedValue(false);

  await fireEventAsync.press(await screen.findByRole('switch', { name: 'Add to device calendar' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save meeting' }));

  expect(await screen.findByText(/allow calendar access/)).toBeOnTheScreen();
  await waitFor(() => expect(nora.sync.getLoadedRows(meetings)).toHaveLength(1));
  expect(calendar.writeEntries).not.toHaveBeenCalled();
});

test('the calendar entry follows a move by another member', async () => {
  const { nora, meeting, getLastWrites } = await addMeetingToCalendar();
  const movedMeeting = { ...buildMeeting(nora, 9), id: meeting.id };

  await nora.sync.execute(editMeeting, movedMeeting);

  const expectedWrite = { eventId: meeting.id, entry: { title: 'Forum', startsAt: movedMeeting.startsAt } };
  await waitFor(() => expect(getLastWrites()).toMatchObject([expectedWrite]));
});

test('the calendar entry is deleted when the meeting is cancelled', async () => {
  const { nora, meeting, getLastWrites } = await addMeetingToCalendar();

  await nora.sync.execute(cancelMeeting, { id: meeting.id });

  await waitFor(() => expect(getLastWrites()).toMatchObject([{ eventId: meeting.id, entry: { isCancelled: true } }]));
});

test('a completed mention is saved with the minutes', async () => {
  const [nora] = await createTestForum(server, ['Nora', 'Idris Okonta']);
  const meeting = await createMeeting(nora);
  await renderAppAs(nora, { url: `/meetings/${meeting.id}/minutes` });

  const input = await screen.findByLabelText('Minutes');
  await fireEventAsync.changeText(input, '[ ] call @id');
  await fireEventAsync(input, 'selectionChange', { nativeEvent: { selection: { start: 12, end: 12 } } });
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Mention Idris Okonta' }));

  await waitFor(async () => expect((await getMinutes(nora, meeting.id))?.body).toBe('[ ] call @Idris Okonta '));
});
