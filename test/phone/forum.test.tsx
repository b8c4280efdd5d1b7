import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { createTestForum, createTestUser } from '../support/forum';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';

test('check 12: a revoked code appears in the audit trail', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  await renderAppAs(moderator, { url: '/invites' });

  await fireEventAsync.press(await screen.findByText(formatInviteCode(code)));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Revoke code' }));
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Revoke' }));
  await screen.findByText('Revoked');
  await fireEventAsync.press(screen.getByRole('link', { name: 'Back to More' }));
  await fireEventAsync.press(await screen.findByRole('link', { name: 'Audit trail' }));

  expect(await screen.findByText('Idris Okonta revoked an invite code')).toBeOnTheScreen();
  expect(screen.getByText(/^Code revoked · \w+, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
});

test('an invite link keeps its code through sign-in', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  const invitee = await createTestUser(server, 'Nora Ashdown');
  renderApp({ url: `/join#${code}` });

  await fireEventAsync.press(await screen.findByRole('link', { name: 'Sign in' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Email'), invitee.email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), invitee.password);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(code);
});
