import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createDeepDive, listNoteTexts } from '../deep-dives/support';
import { createCurrentMeeting, startMeetingNow, startTurnNow } from '../meeting-mode/support/timer-builders';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

test('the coach’s note reaches the presenter', async () => {
  const [presenter, coach] = await createTestForum(server, ['Priya', 'Idris']);
  const { id } = await createDeepDive(presenter, { coachId: coach.memberId });
  await renderAppAs(coach, { url: `/deep-dives/${id}` });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Add to Options' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Note'), 'Run an open search');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save note' }));

  await waitFor(async () => expect(await listNoteTexts(presenter)).toEqual(['Run an open search']));
});

test('meeting mode states the confidentiality level of a deep dive', async () => {
  const [presenter, listener] = await createTestForum(server, ['Priya', 'Mei']);
  const { id: meetingId } = await createCurrentMeeting(presenter);
  const { agendaItemId } = await createDeepDive(presenter, { meetingId, confidentiality: 'meeting' });
  await startMeetingNow(presenter, meetingId);
  await startTurnNow(presenter, meetingId, { agendaItemId });
  await presenter.sync.waitUntilSynced();

  await renderAppAs(listener, { url: `/meetings/${meetingId}/live` });

  expect(await screen.findByText('This meeting only')).toBeOnTheScreen();
});
