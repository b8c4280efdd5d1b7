import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestForum, createTestUser } from '../support/forum';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';

test('check 12: a revoked code appears in the audit trail', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  await renderAppAs(moderator, { url: '/invites' });

  fireEvent.press(await screen.findByText(formatInviteCode(code)));
  fireEvent.press(await screen.findByRole('button', { name: 'Revoke code' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Revoke' }));
  await screen.findByText('Revoked');
  fireEvent.press(screen.getByRole('link', { name: 'Back to More' }));
  fireEvent.press(await screen.findByRole('link', { name: 'Audit trail' }));

  expect(await screen.findByText('Idris Okonta revoked an invite code')).toBeOnTheScreen();
  expect(screen.getByText(/^Code revoked · \w+, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
});

test('an invite link keeps its code through sign-in', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  const invitee = await createTestUser(server, 'Nora Ashdown');
  renderApp({ url: `/join#${code}` });

  fireEvent.press(await screen.findByRole('link', { name: 'Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('Email'), invitee.email);
  fireEvent.changeText(screen.getByLabelText('Password'), invitee.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
});
