import { fireEvent, screen } from '@testing-library/react-native';
import { createTestForum } from '../support/forum';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';

test('a member signs in with their password and reaches Home', async () => {
  const [nora] = await createTestForum(server, ['Nora'], { name: 'Larkfield Forum' });
  renderApp({ url: '/sign-in' });

  fireEvent.changeText(await screen.findByLabelText('Email'), nora.email);
  fireEvent.changeText(screen.getByLabelText('Password'), nora.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Larkfield Forum')).toBeOnTheScreen();
});

test('a signed-in phone opens a link directly', async () => {
  const [nora] = await createTestForum(server, ['Nora', 'Idris']);

  await renderAppAs(nora, { url: '/members' });

  expect(await screen.findByText('Idris')).toBeOnTheScreen();
});
