import { mock } from 'node:test';
import { giveAiConsent } from '@forum/core/features/assistant/commands';
import { assistantExchanges } from '@forum/core/features/assistant/tables';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import type { Page } from '@playwright/test';
import { localAiProvider } from '../../dev/ai/local-provider';
import { buildExpense } from '../finance/support/entry-builders';
import { createMeeting, lockWithAction } from '../meetings/support/meeting-builders';
import { addTestVaultItem, createTestPhoto } from '../support/media';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';
import { getTiles, openVault, renderLandscape } from './support/vault';

function getButton(scope: Pick<Page, 'getByRole'>, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

async function sendMessage(page: Page, message: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(message);
  await getButton(page, 'Send').click();
}

/** Replaces the next call of one of the server's provider methods. */
function stubNextCall(methodName: keyof typeof localAiProvider, implementation) {
  mock.method(localAiProvider, methodName, implementation, { times: 1 });
}

const rejectCall = () => Promise.reject(new Error('The provider crashed'));

test.afterEach(() => mock.reset());

test.describe('the assistant', { tag: '@assistant' }, () => {
  test('each command is carried out and links to its result', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const pastMeeting = await createMeeting(nora, -7);
    await lockWithAction(nora, pastMeeting.id, { text: 'send the board pack', ownerId: nora.memberId });
    const nextMeeting = await createMeeting(nora);
    await saveEntry(idris.sync, buildExpense(idris.memberId, 9000, [nora.memberId, idris.memberId]));
    const page = await openAs(nora);
    const conversation = page.getByRole('log', { name: 'Conversation' });
    await page.getByRole('link', { name: 'Assistant' }).click();
    await expect(page.getByText('How can I help?')).toBeVisible();
    await captureScreens(page, 'assistant-empty');

    await sendMessage(page, 'Please add parking lot item: replace the CFO, urgent and important');
    await expect(conversation.getByRole('link', { name: 'Replace the CFO' })).toContainText('Urgent, important');
    await expect
      .poll(() => idris.sync.listRows(parkingItems))
      .toMatchObject([{ text: 'Replace the CFO', isUrgent: true, isImportant: true }]);

    await sendMessage(page, 'What’s my next meeting?');
    const meetingLink = conversation.getByRole('link', { name: 'Monthly forum' });
    await expect(meetingLink).toHaveAttribute('href', `/meetings/${nextMeeting.id}`);

    await sendMessage(page, 'what are my action items');
    await expect(conversation.getByRole('link', { name: 'Send the board pack' })).toBeInViewport();

    await getButton(page, 'What I owe').click();
    await expect(conversation).toContainText('You owe Idris $45.00.');
    await expect(conversation.getByRole('link', { name: 'Balances' })).toBeInViewport();
    await expectAccessible(page);
    await captureScreens(page, 'assistant-conversation');

    await sendMessage(page, 'start check-in');
    await expect(page).toHaveURL('/wellness');
  });

  test('a fact is recalled after a new sign-in, until it is deleted', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const firstPage = await openAs(nora);
    await firstPage.getByRole('link', { name: 'Assistant' }).click();
    await sendMessage(firstPage, 'Remember that my daughter is called Ada');
    await expect.poll(() => nora.sync.listRows(assistantExchanges)).toHaveLength(1);
    await firstPage.close();

    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Assistant' }).click();
    await expect(page.getByText('I’ll remember that.')).toBeVisible();
    await sendMessage(page, 'What is my daughter’s name?');
    await expect(page.getByRole('dialog', { name: 'What leaves your device' })).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'assistant-consent');
    await getButton(page, 'Not now').click();
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('What is my daughter’s name?');
    await getButton(page, 'Send').click();
    await getButton(page, 'Use AI').click();
    await expect(page.getByText('You told me: “My daughter is called Ada”')).toBeVisible();

    await page.getByRole('link', { name: 'Memory', exact: true }).click();
    await expect(page.getByRole('heading', { name: 'Memory' })).toBeVisible();
    await expectAccessible(page);
    await captureScreens(page, 'assistant-memory');
    await getButton(page, 'Delete “My daughter is called Ada”').click();
    await getButton(page, 'Delete').click();
    await page.getByRole('link', { name: 'Write to the assistant' }).click();
    await sendMessage(page, 'Who is my daughter?');
    await expect(page.getByText('I don’t know about that yet.')).toBeVisible();
  });

  test('a failed message is kept, and a proposal waits for confirmation', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await nora.sync.execute(giveAiConsent, {});
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Assistant' }).click();

    stubNextCall('replyToMessage', rejectCall);
    await sendMessage(page, 'Our pricing worries me');
    await expect(page.getByRole('alert')).toContainText('Assistant unavailable');
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('Our pricing worries me');
    await captureScreens(page, 'assistant-unavailable');

    const proposal = { type: 'add-parking-item', text: 'Pricing', isUrgent: false, isImportant: true };
    stubNextCall('replyToMessage', async () => ({ text: 'Your forum may have been there before.', proposal }));
    await getButton(page, 'Send').click();
    await expect(page.getByText('Add this to the parking lot?')).toBeVisible();
    await captureScreens(page, 'assistant-proposal');
    await getButton(page, 'Confirm').click();
    await page.getByRole('log').getByRole('link', { name: 'Pricing' }).click();
    await expect(page).toHaveURL(/\/parking-lot\/.+/);
  });

  test('text typed after returning to a pending question survives its reply', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    await nora.sync.execute(giveAiConsent, {});
    let resolveReply;
    const reply = new Promise((resolve) => (resolveReply = resolve));
    stubNextCall('replyToMessage', () => reply);
    const page = await openAs(nora);
    const composer = page.getByRole('textbox', { name: 'Message' });
    await page.getByRole('link', { name: 'Assistant' }).click();
    await sendMessage(page, 'How do I tell the board?');

    await page.getByRole('link', { name: 'Back to Home' }).click();
    await page.getByRole('link', { name: 'Assistant' }).click();
    await expect(page.getByText('Thinking…')).toBeVisible();
    await composer.fill('And the staff?');
    resolveReply({ text: 'Start with the numbers.', proposal: null });

    await expect(page.getByRole('log')).toContainText('Start with the numbers.');
    await expect(getButton(page, 'Send')).toBeEnabled();
    await expect(composer).toHaveValue('And the staff?');
  });

  test('a browser listens only if it can process speech locally', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Assistant' }).click();
    await page.evaluate(() => {
      window.SpeechRecognition = class {
        static async available() {
          return 'available';
        }
        start() {
          if (this.processLocally)
            this.onresult({ results: [[{ transcript: 'what do' }], [{ transcript: ' I owe' }]] });
        }
        stop() {
          this.onend();
        }
      };
    });

    await getButton(page, 'Hold to speak').hover();
    await page.mouse.down();
    await expect(page.getByText('Voice isn’t available here')).toBeVisible();
    await page.mouse.up();

    await page.evaluate(() => (window.SpeechRecognition.prototype.processLocally = false));
    await page.mouse.down();
    await expect(page.getByText('Listening…')).toBeVisible();
    await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('what do I owe');
    await page.mouse.up();
    await getButton(page, 'Send').click();
    await expect(page.getByText('You owe nothing.')).toBeVisible();
  });

  test('suggestions for an update are accepted or discarded field by field', async ({ createForum, openAs }) => {
    const [nora] = await createForum(['Nora Ashdown']);
    const page = await openAs(nora);
    await page.getByRole('link', { name: 'Updates' }).click();
    const rating = page.getByRole('slider', { name: 'Business rating' });
    const peak = page.getByRole('textbox', { name: 'Peak' });
    const valley = page.getByRole('textbox', { name: 'Valley' });
    await rating.fill('7');
    await peak.fill('um we signed the big contract. i didnt have to be in the room');
    await valley.fill('my CFO resigned  , and i saw it coming');
    await captureScreens(page, 'organize-editor');

    await getButton(page, 'Organize with AI').click();
    await getButton(page, 'Use AI').click();
    const valleySuggestion = page.getByRole('group', { name: 'Business · Valley' });
    await expect(valleySuggestion).toContainText('My CFO resigned, and I saw it coming.');
    await expectAccessible(page);
    await getButton(page.getByRole('group', { name: 'Business · Peak' }), 'Accept').click();
    await getButton(valleySuggestion, 'Discard').click();
    await getButton(page, 'Done').click();

    await expect(peak).toHaveValue('We signed the big contract. I didn’t have to be in the room.');
    await expect(valley).toHaveValue('my CFO resigned  , and i saw it coming');
    await expect(rating).toHaveValue('7');
  });

  test('a generated video fails, is retried, and plays for another member', async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    const photo = createTestPhoto(await renderLandscape().jpeg().toBuffer());
    await addTestVaultItem(nora, photo);
    await addTestVaultItem(idris, photo);
    const [page, idrisPage] = await Promise.all([openAs(nora), openAs(idris)]);
    await Promise.all([openVault(page, nora), openVault(idrisPage, idris)]);

    await expect(getTiles(page)).toHaveCount(2);
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await captureScreens(page, 'video-selection');
    await getButton(page, 'Generate video').click();
    await getButton(page, 'Use AI').click();
    await expect(page.getByText('1 item will be left out.')).toBeVisible();
    await page.getByRole('textbox', { name: 'Prompt (optional)' }).fill('Our lake retreat');
    await expectAccessible(page);
    await captureScreens(page, 'video-prompt');
    let failRender;
    const render = new Promise((_resolve, reject) => (failRender = reject));
    stubNextCall('generateVideo', () => render);
    await getButton(page, 'Generate').click();
    await expect(page.getByText('Your video is being made')).toBeVisible();
    await expect(getButton(idrisPage, /^Generating video, Nora/)).toBeVisible();

    failRender(new Error('The encoder crashed'));
    await getButton(page, /^Video failed, /).click();
    await captureScreens(page, 'video-failed');
    await getButton(page, 'Retry').click();

    await getButton(idrisPage, /^Generated video, Nora/).click({ timeout: 60_000 });
    const video = idrisPage.locator('video');
    await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await expect(video).toHaveJSProperty('videoWidth', 1280);
    await captureScreens(idrisPage, 'video-playing');
  });
});
