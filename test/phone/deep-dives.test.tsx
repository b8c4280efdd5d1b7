import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createDeepDive, listNoteTexts } from '../deep-dives/support';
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
