import type { Client } from '@forum/core/client/client';
import { createTemplate } from '@forum/core/features/meetings/templates/commands';
import { exerciseTemplates } from '@forum/core/features/meetings/templates/tables';
import { issueVouch, redeemVouch } from '@forum/core/features/recovery/key-operations';
import { expect } from 'vitest';
import { getSyncClient } from '../../../dev/headless-forum';
import { createTestPlatform, openTestClient, type TestDeviceOptions } from '../../support/forum';
import type { TestServer } from '../../support/server';

export const NEW_PASSWORD = 'glacier-trumpet-saffron-pebble';

const PRIVATE_LOCATION = { tableName: 'notes', rowId: 'row-1', columnName: 'text' };

interface Device {
  client: Client;
}

export const getSealer = ({ client }: Device) => client.session.getForumConnection().sealer;
export const getPhase = ({ client }: Device) => client.state.getState().phase;
export const waitForPhase = (device: Device, phase: string) => expect.poll(() => getPhase(device)).toBe(phase);

/** Queues a row that is sealed under the forum key. */
export function queueSharedText({ client }: Device, title: string) {
  const sync = getSyncClient(client);
  const template = { id: sync.generateId(), title, instructions: '', durationMinutes: 5, isRound: false };
  return sync.execute(createTemplate, template);
}

export async function writeSharedText(device: Device, text: string) {
  await queueSharedText(device, text);
  await getSyncClient(device.client).waitUntilSynced();
}

export async function listSharedTexts({ client }: Device) {
  const sync = getSyncClient(client);
  await sync.waitUntilSynced();
  return (await sync.listRows(exerciseTemplates)).map(({ title }) => title);
}

export const sealText = (device: Device, scope, text: string) =>
  getSealer(device).sealValue(PRIVATE_LOCATION, scope, text);

export async function openText(device: Device, ciphertext: string) {
  await getSyncClient(device.client).waitUntilSynced();
  return getSealer(device).openValue(PRIVATE_LOCATION, ciphertext);
}

async function openDevice<User>(server: TestServer, user: User, options?: TestDeviceOptions) {
  const platform = createTestPlatform(server, options);
  return { ...user, platform, client: await openTestClient(server, platform) };
}

/** Returns `user` on a new device. */
export async function signInWithPassword(server: TestServer, user, options?: TestDeviceOptions) {
  const device = await openDevice(server, user, options);
  await device.client.signInWithPassword(user);
  return device;
}

/** Returns `user` on a new device, in the phase `'needs-unlock'`. */
export async function signInWithEmailCode(server: TestServer, user, options?: TestDeviceOptions) {
  const device = await openDevice(server, user, options);
  await device.client.requestSignInCode(user);
  await device.client.signInWithCode({ email: user.email, code: server.mailbox.getLatestCode(user.email) });
  return device;
}

/** Returns `member` on a new device, with new keys and `NEW_PASSWORD`. */
export async function recoverWithVouch(server: TestServer, voucher: Device, member) {
  const device = await signInWithEmailCode(server, member);
  const { code } = await issueVouch(voucher.client.session, member.memberId);
  await redeemVouch(device.client.session, { code, password: NEW_PASSWORD });
  await getSyncClient(device.client).waitUntilSynced();
  return { ...device, password: NEW_PASSWORD };
}

export function listMailSubjects(server: TestServer, { email }: { email: string }) {
  return server.mailbox.mails.filter(({ to }) => to === email).map(({ subject }) => subject);
}

/** Makes the next request whose URL ends with `urlSuffix` reach the server and lose its response. */
export function dropNextResponse({ client }: Device, urlSuffix: string) {
  const { network } = client.session.platform;
  const { fetch: originalFetch } = network;
  network.fetch = async (url, init) => {
    const response = await originalFetch(url, init);
    if (!url.endsWith(urlSuffix)) return response;
    network.fetch = originalFetch;
    throw new TypeError('Connection reset');
  };
}
