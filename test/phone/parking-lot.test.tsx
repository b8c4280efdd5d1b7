import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

test('check 11: an urgent and important item shows in that quadrant of the matrix', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  await renderAppAs(nora, { url: '/parking-lot' });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Add an item' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Topic'), 'Replace the CFO');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Urgent' }));
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Important' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Add to parking lot' }));

  const quadrant = await screen.findByLabelText('Urgent, important');
  expect(within(quadrant).getByText('Replace the CFO')).toBeOnTheScreen();
});
