import { getRemainingSeconds, formatCountdown } from '@forum/core/features/meeting-mode/countdown';
import { addAgendaItems } from '@forum/core/features/meetings/agenda/commands';
import { meetings } from '@forum/core/features/meetings/tables';
import {
  ACTION_REVIEW,
  CONFIDENTIALITY_REMINDER,
  DEEP_DIVE,
  MONTHLY_UPDATES,
  PARKING_LOT_REVIEW,
} from '@forum/core/features/meetings/templates/core-exercises';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { MINUTE_MS } from '@forum/core/time/plain-date';
import type { Page } from '@playwright/test';
import { createCurrentMeeting, getTimer, startMeetingNow, startTurnNow } from '../meeting-mode/support/timer-builders';
import { addAgendaItem, createMeeting, lockWithAction } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import type { TestMember } from '../support/forum';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { waitForServiceWorker, WITH_SERVICE_WORKER } from './support/service-worker';
import { signIn } from './support/sign-in';

/** At a forum's first meeting, the first member is its moderator and the second its timekeeper. */
const NAMES = [
  'Nora Ashdown',
  'Idris Okonta',
  'Mei Halloran',
  'Tomas Verhage',
  'Priya Castell',
  'Julian Roake',
  'Lena Marchetti',
  'Samir Whitlock',
] as const;

async function createMeetingWithAgenda(moderator: TestMember) {
  const meeting = await createCurrentMeeting(moderator);
  const exercises = [CONFIDENTIALITY_REMINDER, { ...MONTHLY_UPDATES, durationMinutes: 70 }, DEEP_DIVE];
  const items = exercises.map((exercise) => ({ ...exercise, id: moderator.sync.generateId(), presenterId: null }));
  await moderator.sync.execute(addAgendaItems, { meetingId: meeting.id, items });
  await moderator.sync.waitUntilSynced();
  return meeting;
}

async function endMeeting(page: Page) {
  await page.getByRole('button', { name: 'End meeting' }).click();
  await page.getByRole('button', { name: 'End for everyone' }).click();
}

test('two devices with clocks five minutes apart go through a whole meeting @year', async ({
  createForum,
  openAs,
  openDevice,
}) => {
  const [nora, idris] = await createForum(NAMES);
  const meeting = await createMeetingWithAgenda(nora);
  const timekeeperPage = await openDevice();
  await timekeeperPage.clock.setSystemTime(Date.now() + 5 * MINUTE_MS);
  const [moderatorPage] = await Promise.all([openAs(nora), signIn(timekeeperPage, idris)]);
  const pages = [moderatorPage, timekeeperPage];
  const nextButton = timekeeperPage.getByRole('button', { name: 'Next', exact: true });

  await test.step('it opens with the confidentiality reminder and attendance', async () => {
    for (const page of pages) await page.getByRole('link', { name: 'Monthly forum' }).click();
    await moderatorPage.getByRole('button', { name: 'Start meeting' }).click();
    await timekeeperPage.getByRole('link', { name: 'Open meeting mode' }).click();
    await expect(timekeeperPage.getByRole('heading', { name: 'What is said here stays here' })).toBeVisible();
    await captureScreens(moderatorPage, 'meeting-mode-opening');
    await moderatorPage.getByRole('button', { name: 'Attendance' }).click();
    await moderatorPage
      .getByRole('radiogroup', { name: 'Samir Whitlock' })
      .getByRole('radio', { name: 'Absent' })
      .click();
    await expect(timekeeperPage.getByRole('button', { name: 'Attendance' })).toContainText('1 absent');
    await moderatorPage.getByRole('button', { name: 'Mark the rest present' }).click();
    await captureScreens(moderatorPage, 'attendance-sheet');
    await moderatorPage.getByRole('button', { name: 'Done' }).click();
    await timekeeperPage.getByRole('button', { name: 'Everyone agrees' }).click();
  });

  await test.step('both devices show the same running clock', async () => {
    expect(await timekeeperPage.evaluate(() => Date.now())).toBeGreaterThan(Date.now() + 4 * MINUTE_MS);
    for (const page of pages) await expect(page.getByText('left of 10:00')).toBeVisible();
    const readDistinctClocks = async () =>
      new Set(await Promise.all(pages.map((page) => page.getByRole('timer').textContent())));
    await expect(moderatorPage.getByRole('timer')).not.toHaveText('10:00');
    await expect.poll(async () => (await readDistinctClocks()).size).toBe(1);
    await captureScreens(moderatorPage, 'meeting-mode-round');
    await expectAccessible(moderatorPage);
  });

  await test.step('the timekeeper adds a minute and pauses', async () => {
    await timekeeperPage.getByRole('button', { name: 'Add 1 minute' }).click();
    await timekeeperPage.getByRole('button', { name: 'Pause' }).click();
    await expect(moderatorPage.getByRole('status', { name: 'Current turn' })).toContainText('Paused');
    await expect(moderatorPage.getByText('left of 11:00')).toBeVisible();
    await nora.sync.waitUntilSynced();
    const remainingSeconds = getRemainingSeconds(await getTimer(nora, meeting.id), nora.sync.getServerTime());
    for (const page of pages) await expect(page.getByRole('timer')).toHaveText(formatCountdown(remainingSeconds));
    await timekeeperPage.getByRole('button', { name: 'Resume' }).click();
  });

  await test.step('the parking lot and the minutes are one tap away', async () => {
    await moderatorPage.getByRole('button', { name: 'Park a topic' }).click();
    await moderatorPage.getByRole('textbox', { name: 'Topic' }).fill('Hiring a chair');
    await moderatorPage.getByRole('button', { name: 'Add to parking lot' }).click();
    await expect.poll(() => idris.sync.listRows(parkingItems)).toMatchObject([{ text: 'Hiring a chair' }]);
    await moderatorPage.getByRole('link', { name: 'Minutes', exact: true }).click();
    await moderatorPage.getByRole('textbox', { name: 'Minutes' }).fill('Seven present.');
    await moderatorPage.getByRole('link', { name: 'Back to Meeting mode' }).click();
  });

  await test.step('everyone present speaks once', async () => {
    const speakerNames = [];
    for (let number = 1; number <= 7; number++) {
      await expect(moderatorPage.getByText(`${number} of 7`, { exact: true })).toBeVisible();
      const turnText = await moderatorPage.getByRole('status', { name: 'Current turn' }).textContent();
      speakerNames.push(NAMES.find((name) => turnText.includes(name)));
      if (number === 4) await captureScreens(moderatorPage, 'meeting-mode-mid-round');
      await nextButton.click();
    }
    expect(speakerNames.sort()).toEqual(NAMES.slice(0, 7).sort());
  });

  await test.step('the last item leads to the end', async () => {
    await expect(moderatorPage.getByText('The coach introduces the topic')).toBeVisible();
    await expect(moderatorPage.getByText(/Item 3 of 3 · .* ahead/)).toBeVisible();
    await captureScreens(moderatorPage, 'meeting-mode-item');
    await nextButton.click();
    await expect(moderatorPage.getByRole('heading', { name: 'That was the last item' })).toBeVisible();
    await captureScreens(moderatorPage, 'meeting-mode-closing');
    await endMeeting(moderatorPage);
    await expect(timekeeperPage.getByText('The meeting has ended')).toBeVisible();
  });

  await test.step('the tally counts the marks', async () => {
    await moderatorPage.goto('/attendance');
    await expect(
      moderatorPage.getByRole('group', { name: 'Samir Whitlock: 0 present, 0 late, 1 absent' }),
    ).toBeVisible();
    await captureScreens(moderatorPage, 'attendance-tally');
    await expectAccessible(moderatorPage);
  });
});

test('one device runs a meeting with no signal, and syncs it afterwards @year', async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
  await createMeetingWithAgenda(nora);
  const page = await openAs(nora, WITH_SERVICE_WORKER);
  await waitForServiceWorker(page);
  await page.context().setOffline(true);

  await page.getByRole('link', { name: 'Monthly forum' }).click();
  await page.getByRole('button', { name: 'Start meeting' }).click();
  await page.getByRole('button', { name: 'Everyone agrees' }).click();
  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();

  await page.getByRole('link', { name: 'Back to Meeting' }).click();
  await expect(page.getByRole('button', { name: 'Monthly updates' })).toContainText('Now');
  await captureScreens(page, 'meeting-in-progress');
  await page.getByRole('link', { name: 'Open meeting mode' }).click();
  await page.getByRole('button', { name: 'Next on the agenda' }).click();
  await captureScreens(page, 'meeting-mode-agenda');
  await endMeeting(page);
  await expect(page.getByText('The meeting has ended')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => idris.sync.listRows(meetings)).toMatchObject([{ status: 'ended' }]);
});

test('a browser asks for a wake lock, and chimes twice at zero @year', async ({ createForum, page }) => {
  const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
  const { id: meetingId } = await createCurrentMeeting(nora);
  const { id: agendaItemId } = await addAgendaItem(nora, meetingId, 'Budget');
  const turn = { agendaItemId, speakerIds: [nora.memberId, idris.memberId] };
  await startMeetingNow(nora, meetingId);
  await startTurnNow(nora, meetingId, turn);
  // The app keeps a reference to `Date`, so the adjustable clock is installed before it loads.
  await page.clock.setSystemTime(Date.now());
  await signIn(page, idris);
  const calls = await page.evaluateHandle(() => {
    const methodNames = [];
    for (const [prototype, name] of [
      [WakeLock.prototype, 'request'],
      [OscillatorNode.prototype, 'start'],
    ]) {
      const method = prototype[name];
      prototype[name] = function (...args) {
        methodNames.push(name);
        return method.apply(this, args);
      };
    }
    return methodNames;
  });
  await page.getByRole('link', { name: 'Monthly forum' }).click();
  await page.getByRole('link', { name: 'Open meeting mode' }).click();
  await expect(page.getByText('You speak next')).toBeVisible();

  // Online, the next heartbeat would correct the advanced clock.
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 3.3 * MINUTE_MS);
  await captureScreens(page, 'meeting-mode-running');
  await page.clock.setSystemTime(Date.now() + 20 * MINUTE_MS);

  await expect(page.getByRole('status', { name: 'Current turn' })).toContainText('Time is up');
  await expect.poll(() => calls.jsonValue()).toEqual(['request', 'start', 'start']);
  await captureScreens(page, 'meeting-mode-overtime');
});

test('the reviews update open actions and parked topics without leaving meeting mode @year', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(['Nora Ashdown']);
  await lockWithAction(nora, (await createMeeting(nora, -30)).id, { text: 'send deck', ownerId: null });
  const topic = await parkItem(nora, 'Succession');
  const { id: meetingId } = await createCurrentMeeting(nora);
  const items = [ACTION_REVIEW, PARKING_LOT_REVIEW].map((exercise) => ({
    ...exercise,
    id: nora.sync.generateId(),
    presenterId: null,
  }));
  await nora.sync.execute(addAgendaItems, { meetingId, items });
  await startMeetingNow(nora, meetingId);
  const page = await openAs(nora);
  await page.goto(`/meetings/${meetingId}/live`);

  await page.getByRole('button', { name: 'Everyone agrees' }).click();
  await page.getByRole('checkbox', { name: 'Send deck' }).click();
  await expect(page.getByText('All done')).toBeVisible();

  await page.getByRole('button', { name: 'Next', exact: true }).click();
  await page.getByRole('button', { name: 'Succession' }).click();
  await page.getByRole('radio', { name: 'Dropped' }).click();
  await expect.poll(() => nora.sync.getRow(parkingItems, topic.id)).toMatchObject({ status: 'dropped' });
});
