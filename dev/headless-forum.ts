import { createClient, type Client } from '@forum/core/client/client';
import type { SignUpForm } from '@forum/core/features/accounts/forms';
import type { CreateForumForm } from '@forum/core/features/forum/forms';
import type { Platform } from '@forum/core/platform';
import type { SyncClient } from '@forum/core/sync/sync-client-types';
import type { MemoryMailbox } from './memory-mailbox';

export interface HeadlessUser extends SignUpForm {
  client: Client;
  platform: Platform;
}

export interface HeadlessMember extends HeadlessUser {
  sync: SyncClient;
  memberId: string;
}

export function getSyncClient(client: Client): SyncClient {
  const state = client.state.getState();
  if (state.phase !== 'member') throw new Error(`Expected phase "member", got "${state.phase}"`);
  return state.sync;
}

/** Creates an account through the real sign-up flow. `mailbox` is the server's mailer. */
export async function signUpUser(
  platform: Platform,
  mailbox: Pick<MemoryMailbox, 'getLatestCode'>,
  form: SignUpForm,
): Promise<HeadlessUser> {
  const client = await createClient(platform);
  await client.requestSignUpCode(form);
  await client.signUp({ ...form, code: mailbox.getLatestCode(form.email) });
  return { ...form, client, platform };
}

async function waitUntilMember(user: HeadlessUser): Promise<HeadlessMember> {
  const sync = getSyncClient(user.client);
  await sync.waitUntilSynced();
  return { ...user, sync, memberId: sync.memberId };
}

export async function inviteAndJoin(moderator: HeadlessUser, user: HeadlessUser): Promise<HeadlessMember> {
  await user.client.joinForum(await moderator.client.issueInvite());
  return waitUntilMember(user);
}

/** The first user creates the forum, and the others join in order. Resolves once every replica has all of them. */
export async function createHeadlessForum(
  users: readonly HeadlessUser[],
  form: CreateForumForm,
): Promise<HeadlessMember[]> {
  const [moderator, ...invitees] = users;
  if (!moderator) throw new Error('createHeadlessForum requires at least one user');
  await moderator.client.createForum(form);
  const members = [await waitUntilMember(moderator)];
  for (const invitee of invitees) members.push(await inviteAndJoin(moderator, invitee));
  return Promise.all(members.map(waitUntilMember));
}
