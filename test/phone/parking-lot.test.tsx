import { fireEvent, screen, within } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

test('check 11: an urgent and important item shows in that quadrant of the matrix', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  await renderAppAs(nora, { url: '/parking-lot' });

  fireEvent.press(await screen.findByRole('button', { name: 'Add an item' }));
  fireEvent.changeText(await screen.findByLabelText('Topic'), 'Replace the CFO');
  fireEvent.press(screen.getByRole('switch', { name: 'Urgent' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Important' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add to parking lot' }));

  await screen.findByText('Added to the parking lot');
  const quadrant = await screen.findByLabelText('Urgent, important');
  expect(within(quadrant).getByText('Replace the CFO')).toBeOnTheScreen();
});
