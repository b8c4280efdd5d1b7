import { randomUUID } from 'node:crypto';
import { formatInviteCode } from '@forum/core/features/forum/invite-code';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createTestForum, createTestUser, TEST_PASSWORD } from '../support/forum';
import { renderApp, renderAppAs } from './support/render-app';
import { server } from './support/server';

async function signUpAndEnterCode(inviteCode) {
  const email = `${randomUUID()}@example.com`;
  renderApp();
  await fireEventAsync.press(await screen.findByRole('link', { name: 'Create account' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), 'Nora Ashdown');
  await fireEventAsync.changeText(screen.getByLabelText('Email'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Continue' }));
  const emailCodeField = await screen.findByLabelText('Code');
  await fireEventAsync.changeText(emailCodeField, await waitFor(() => server.mailbox.getLatestCode(email)));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Confirm' }));
  await fireEventAsync.changeText(await screen.findByLabelText('Invite code'), inviteCode);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Join forum' }));
}

test('check 1: signing up with a valid code leads to a Home without meetings', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta'], { name: 'Larkfield Forum' });
  const { code } = await moderator.client.issueInvite();

  await signUpAndEnterCode(code);

  expect(await screen.findByRole('link', { name: 'Schedule meeting' })).toBeOnTheScreen();
  expect(screen.getByText('Larkfield Forum')).toBeOnTheScreen();
});

test('check 2: a code that expired yesterday is refused on Join', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  await server.runSql(
    `update invites set expires_at = now() - interval '1 day' where created_by = '${moderator.memberId}'`,
  );

  await signUpAndEnterCode(code);

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  expect(screen.getByText('Join your forum')).toBeOnTheScreen();
});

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

test('on iOS only, the invite sheet hides until the share sheet closes', async () => {
  const [moderator] = await createTestForum(server, ['Idris Okonta']);
  const { code } = await moderator.client.issueInvite();
  const { sharing } = await renderAppAs(moderator, { url: '/invites' });
  let closeShareSheet;
  sharing.shareText.mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  await fireEventAsync.press(await screen.findByText(formatInviteCode(code)));

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share link' }));
  expect(screen.queryAllByText('Revoke code')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await act(async () => closeShareSheet());

  expect(screen.getByText('Revoke code')).toBeOnTheScreen();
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
