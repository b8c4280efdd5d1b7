import { removeMember } from '@forum/core/features/membership/operations';
import { SYNC_PATH } from '@forum/core/sync/protocol';
import type { Page, WebSocketRoute } from '@playwright/test';
import { countUnread, listBodies, sendText } from '../chat/support';
import { expectAccessible } from './support/accessibility';
import { getMessage, submitMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';

const TEXT = 'I land at noon, see you all there.';

async function openForumThread(page: Page, otherMember) {
  await sendText(otherMember, 'When do you land?');
  await page.goto('/chat/forum');
  await expect(getMessage(page, 'When do you land?')).toBeVisible();
}

async function submitPendingMessage(page: Page) {
  await submitMessage(page, TEXT);
  await expect(getMessage(page, TEXT)).toContainText('Pending');
}

async function expectSentOnce(page: Page, otherMember) {
  await expect(getMessage(page, TEXT)).toContainText('Sent');
  expect(await listBodies(otherMember)).toEqual(['When do you land?', TEXT]);
}

/** Passes the page's sockets through to the server. It takes effect at the next page load. */
async function interceptSockets(page: Page) {
  const connections: { pageSide: WebSocketRoute; serverSide: WebSocketRoute }[] = [];
  const network = { connections, isReachable: true };
  await page.routeWebSocket(`**${SYNC_PATH}`, async (pageSide) => {
    if (network.isReachable) connections.push({ pageSide, serverSide: pageSide.connectToServer() });
    else await pageSide.close();
  });
  return network;
}

test.describe('check 10: a message goes from pending to sent, and arrives once', { tag: '@check10' }, () => {
  test('when the socket hangs after the server stored it', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora', 'Idris']);
    const page = await openAs(nora);
    const network = await interceptSockets(page);
    await page.clock.install();
    await openForumThread(page, idris);
    await expect.poll(() => countUnread(nora)).toBe(0);

    await expect.poll(() => network.connections.length).toBeGreaterThan(0);
    const hungConnectionCount = network.connections.length;
    for (const { serverSide } of network.connections) serverSide.onMessage(() => undefined);
    await submitPendingMessage(page);
    await expect.poll(() => listBodies(idris)).toContain(TEXT);
    while (network.connections.length === hungConnectionCount) await page.clock.runFor(1000);

    await expectSentOnce(page, idris);
  });

  test('when the socket closes', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora', 'Idris']);
    const page = await openAs(nora);
    const network = await interceptSockets(page);
    await openForumThread(page, idris);

    network.isReachable = false;
    for (const { pageSide } of network.connections) await pageSide.close();
    await submitPendingMessage(page);
    expect(await listBodies(idris)).not.toContain(TEXT);
    network.isReachable = true;

    await expectSentOnce(page, idris);
  });

  test('in airplane mode, across a reload', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora', 'Idris']);
    const page = await openAs(nora, WITH_SERVICE_WORKER);
    await waitForServiceWorker(page);
    await openForumThread(page, idris);

    await page.context().setOffline(true);
    await submitPendingMessage(page);
    await page.reload();
    await expect(getMessage(page, TEXT)).toContainText('Pending');
    await captureScreens(page, 'chat-offline');
    await page.context().setOffline(false);

    await expectSentOnce(page, idris);
  });
});

test('a refused message stays in its thread until dismissed', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, idris, mei] = await createForum(['Nora', 'Idris', 'Mei']);
  await sendText(mei, 'When do you land?', { recipientId: idris.memberId });
  const page = await openAs(idris);
  await page.goto(`/chat/${mei.memberId}`);
  await expect(getMessage(page, 'When do you land?')).toBeVisible();
  await page.context().setOffline(true);
  await submitPendingMessage(page);

  await removeMember(nora.client.session, mei.memberId);
  await page.context().setOffline(false);

  await expect(getMessage(page, TEXT)).toContainText('Not allowed. That member is no longer in the forum.');
  await expect(getMessage(page, TEXT).getByRole('button')).toHaveText(['Copy', 'Dismiss']);
  await expectAccessible(page);
  await captureScreens(page, 'chat-failed');
  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByText(TEXT)).toHaveCount(0);
});
