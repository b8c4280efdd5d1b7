import { cancelMeeting } from '@forum/core/features/meetings/commands';
import { emailPreferences } from '@forum/core/features/notifications/tables';
import { DAY_MS } from '@forum/core/time/plain-date';
import type { Page } from '@playwright/test';
import { executeAndSync, sendText } from '../chat/support';
import { createMeeting } from '../meetings/support/meeting-builders';
import { expectAccessible } from './support/accessibility';
import { getComposer, getMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { signIn } from './support/sign-in';

/** Returns the growing list of paths that any tab of the page's browser has shown a notification for. */
async function recordShownPaths(page: Page) {
  const paths: string[] = [];
  await page.context().exposeFunction('recordShownPath', (path) => paths.push(path));
  await page.context().addInitScript(() => {
    if (!isSecureContext) return;
    const { prototype } = ServiceWorkerRegistration;
    prototype.showNotification = new Proxy(prototype.showNotification, {
      apply: (target, registration, args) =>
        Reflect.apply(target, registration, args).then(() => window.recordShownPath(args[1].data)),
    });
    window.Notification = new Proxy(Notification, {
      construct(target, args) {
        window.recordShownPath(args[1].data);
        return Reflect.construct(target, args);
      },
    });
  });
  return paths;
}

function listDisplayedBodies(page: Page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return (await registration.getNotifications()).map(({ body }) => body);
  });
}

async function acceptOffer(page: Page) {
  await page.context().grantPermissions(['notifications']);
  await page.getByRole('button', { name: 'Notify me' }).click();
  await expect(page.getByRole('button', { name: 'Notify me' })).toBeHidden();
}

test(
  'a message notifies once, unless a tab shows its thread',
  { tag: '@chat' },
  async ({ createForum, openDevice }) => {
    const [nora, idris] = await createForum(['Nora', 'Idris']);
    await sendText(idris, 'From before the first sync');
    const page = await openDevice(WITH_SERVICE_WORKER);
    const shownPaths = await recordShownPaths(page);
    await signIn(page, nora);
    await waitForServiceWorker(page);

    await page.getByRole('link', { name: /^Chat/ }).click();
    await expect(page.getByText('Know when someone writes')).toBeVisible();
    await acceptOffer(page);

    await test.step('a second tab shows the forum channel', async () => {
      const secondTab = await page.context().newPage();
      await secondTab.goto('/chat/forum');
      await expect(getComposer(secondTab)).toBeVisible();
      await sendText(idris, 'Dinner at seven');
      await expect(getMessage(secondTab, 'Dinner at seven')).toBeVisible();
      await sendText(idris, 'The offer came in', { recipientId: nora.memberId });
      await expect.poll(() => shownPaths).toEqual([`/chat/${idris.memberId}`]);
      await secondTab.close();
      expect(await listDisplayedBodies(page)).toEqual(['You have a new message.']);
    });

    await test.step('a click opens the thread', async () => {
      const [worker] = page.context().serviceWorkers();
      await worker.evaluate(async () => {
        const [notification] = await self.registration.getNotifications();
        // A synthetic event may neither extend the worker's lifetime nor focus a tab.
        const waitUntil = (promise) => promise.catch(() => undefined);
        self.dispatchEvent(Object.assign(new NotificationEvent('notificationclick', { notification }), { waitUntil }));
      });
      await expect(getMessage(page, 'The offer came in')).toBeVisible();
    });

    await test.step('signing out removes what is displayed', async () => {
      await sendText(idris, 'See you there');
      await expect.poll(() => shownPaths).toEqual([`/chat/${idris.memberId}`, '/chat/forum']);
      await page.goto('/more');
      expect(await listDisplayedBodies(page)).toHaveLength(1);
      await page.getByRole('button', { name: 'Sign out' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await expect.poll(() => listDisplayedBodies(page)).toEqual([]);
    });
  },
);

test('meeting reminders follow the member’s settings', { tag: '@meetings' }, async ({ createForum, page, server }) => {
  const [nora, idris] = await createForum(['Nora', 'Idris']);
  const meeting = await createMeeting(idris, 3);
  const cancelledMeeting = await createMeeting(idris, 3);
  const reminderTime = Date.parse(meeting.startsAt) - DAY_MS;
  const shownPaths = await recordShownPaths(page);
  await page.clock.install();
  await signIn(page, nora);

  await page.getByRole('link', { name: 'More', exact: true }).click();
  await page.getByRole('link', { name: 'Notifications' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await captureScreens(page, 'notifications-off');
  await page.getByRole('link', { name: 'Back to More' }).click();

  await page.getByRole('link', { name: 'Meetings', exact: true }).click();
  await acceptOffer(page);
  await executeAndSync(idris, cancelMeeting, { id: cancelledMeeting.id });
  await expect(page.getByText('Cancelled').first()).toBeVisible();

  await page.getByRole('link', { name: 'More', exact: true }).click();
  await page.getByRole('link', { name: 'Notifications' }).click();
  await page.getByRole('switch', { name: 'Daily check-in' }).click();
  await page.getByLabel('Remind me at').fill('21:00');
  await page.getByRole('switch', { name: 'The day before a meeting' }).click();
  await expect.poll(() => nora.sync.listRows(emailPreferences)).toMatchObject([{ kind: 'meetings', isEnabled: false }]);
  await expectAccessible(page);
  await captureScreens(page, 'notifications-settings');

  await test.step('the browser reminds of the remaining meeting', async () => {
    await page.clock.setSystemTime(reminderTime);
    await page.clock.fastForward('01:00');
    await expect.poll(() => shownPaths).toEqual([`/meetings/${meeting.id}`]);
  });

  await test.step('the server emails only the member who kept the email', async () => {
    server.clock.setTime(reminderTime);
    await server.runJob('send-meeting-emails');
    const recipients = server.mailbox.mails.filter(({ subject }) => subject.includes('meeting')).map(({ to }) => to);
    expect(recipients).toContain(idris.email);
    expect(recipients).not.toContain(nora.email);
  });
});
