import { fireEventAsync, screen } from '@testing-library/react-native';
import { publishVersion } from '../constitution/support';
import { addTestMember, createTestForum } from '../support/forum';
import { renderAppAs } from './support/render-app';
import { server } from './support/server';

test('a newcomer lands on Home, and signs the constitution from there', async () => {
  const [nora] = await createTestForum(server, ['Nora'], { name: 'Larkfield' });
  await publishVersion(nora);
  await renderAppAs(await addTestMember(server, nora, 'Idris'));
  expect(await screen.findByText('Larkfield')).toBeOnTheScreen();
  expect(await screen.findByText('Schedule meeting')).toBeOnTheScreen();

  await fireEventAsync.press(await screen.findByText('Read and sign'));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Sign version 1' }));

  expect(await screen.findByText('2 of 2 signed')).toBeOnTheScreen();
});
