import { issueVouch } from '@forum/core/features/recovery/key-operations';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { createTestForum, openTestClient } from '../support/forum';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';
import { createTestDevice } from './support/test-device';

test('the Moderator removes a member', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  await renderAppAs(nora, { url: '/members' });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Options for Idris' }));
  await fireEventAsync.press(await screen.findByText('Remove from forum'));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Only you so far')).toBeOnTheScreen();
  await waitFor(() => expect(idris.client.state.getState().phase).toBe('no-forum'));
});

test('a new phone gets in with a vouch', async () => {
  const [nora, idris] = await createTestForum(server, ['Nora', 'Idris']);
  const device = createTestDevice();
  const client = await openTestClient(server, device);
  await client.requestSignInCode(idris);
  await client.signInWithCode({ email: idris.email, code: server.mailbox.getLatestCode(idris.email) });
  await client.close();
  const { code } = await issueVouch(nora.client.session, idris.memberId);
  renderApp({ url: '/recover/vouch', device });

  await fireEventAsync.changeText(await screen.findByLabelText('Vouch code'), code);
  await fireEventAsync.changeText(screen.getByLabelText('New password'), 'glacier-trumpet-saffron-pebble');
  await fireEventAsync.press(screen.getByRole('button', { name: 'Set password and unlock' }));

  expect(await screen.findByText('Nora vouched for you. Welcome back.')).toBeOnTheScreen();
});
