import { fireEventAsync, screen } from '@testing-library/react-native';
import { parkItem } from '../parking-lot/support';
import { createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

test('a search result opens the screen that holds its text', async () => {
  const [nora] = await createTestForum(server, ['Nora']);
  await parkItem(nora, 'Retreat in Genève');
  await renderAppAs(nora, { url: '/search' });

  await fireEventAsync.changeText(await screen.findByLabelText('Search the forum'), 'geneve');
  await fireEventAsync.press(await screen.findByText('Genève'));

  expect(await screen.findByText('Parked topic')).toBeOnTheScreen();
});
