import { addReaction, deleteMessage } from '@forum/core/features/chat/commands';
import { DAY_MS } from '@forum/core/time/plain-date';
import sharp from 'sharp';
import { drawLandscape } from '../../dev/demo/vault/landscape';
import { countUnread, executeAndSync, listBodies, sendNumberedTexts, sendText } from '../chat/support';
import { expectAccessible } from './support/accessibility';
import {
  chooseMessageAction,
  getComposer,
  getMessage,
  listJumpsWhileScrollingToStart,
  openMessageMenu,
  submitMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

test('a member reads, replies, reacts, edits and deletes', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, idris, priya] = await createForum(['Nora Ashdown', 'Idris Okonta', 'Priya Castell'], {
    name: 'Larkfield Forum',
  });
  await sendText(idris, 'We have the Library from two. Priya has the deep dive today.');
  await sendText(idris, 'Directions: https://example.com/library.');
  const nervousId = await sendText(priya, 'A little nervous. I haven’t said any of this out loud yet.');
  await sendText(priya, 'Could we talk first?', { recipientId: nora.memberId });
  await executeAndSync(idris, addReaction, { messageId: nervousId, recipientId: null, emoji: '❤️' });
  const page = await openAs(nora);

  await expect(page.getByRole('link', { name: '4 unread messages' })).toBeVisible();
  await captureScreens(page, 'chat-home');
  await page.getByRole('link', { name: '4 unread messages' }).click();
  await expect(page.getByRole('link', { name: /^Priya Castell, 1 unread message/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /^Larkfield Forum, 3 unread messages/ }).click();
  await expect(page.getByText('New messages', { exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: 'https://example.com/library' })).toHaveAttribute(
    'href',
    'https://example.com/library',
  );
  await expect.poll(() => countUnread(nora), 'the count on her other device').toBe(1);

  await openMessageMenu(page, 'A little nervous');
  await expectAccessible(page);
  await captureScreens(page, 'chat-menu');
  await page.getByRole('button', { name: 'React with ❤️' }).click();
  await expect(page.getByRole('button', { name: 'Reactions: ❤️ Idris, You' })).toBeVisible();

  await chooseMessageAction(page, 'A little nervous', 'Reply');
  await expect(getComposer(page)).toBeFocused();
  await submitMessage(page, 'That’s what the rom is for.');
  await chooseMessageAction(page, 'the rom', 'Edit');
  await page.getByRole('textbox', { name: 'Text' }).fill('That’s what the room is for.');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(getMessage(page, 'the room')).toContainText(/A little nervous.*edited.*Sent/);
  await expectAccessible(page);
  await captureScreens(page, 'chat-thread');

  await executeAndSync(priya, deleteMessage, { id: nervousId });
  await expect(getMessage(page, 'the room')).toContainText('The original message is gone');
  await chooseMessageAction(page, 'the room', 'Delete for everyone');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(() => listBodies(idris)).toHaveLength(2);
});

test('on a laptop Enter sends, and each thread keeps its draft', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(['Nora', 'Idris'], { name: 'Larkfield' });
  const page = await openAs(nora, { viewport: VIEWPORTS.laptop });
  const composer = getComposer(page);
  const overlongText = 'word '.repeat(2000) + 'end';
  await page.getByRole('link', { name: 'Chat', exact: true }).click();

  await composer.fill(overlongText);
  await composer.press('Enter');
  await expect(page.getByText('A message holds up to 10,000 characters. Shorten this one by 3.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Idris/ }).click();
  await expect(composer).toHaveValue('');
  await captureScreens(page, 'chat-empty');
  await composer.pressSequentially('First line');
  await composer.press('Shift+Enter');
  await composer.pressSequentially('second line\nAnother message\n');
  await expect.poll(() => listBodies(idris)).toEqual(['First line\nsecond line', 'Another message']);

  await page.reload();
  await page.getByText('Draft: word').click();
  await expect(composer).toHaveValue(overlongText);
  await captureScreens(page, 'chat-limit');
});

test('a thread is read and answered by keyboard alone', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(['Nora', 'Idris']);
  await sendNumberedTexts(idris, 50);
  const page = await openAs(nora, { viewport: VIEWPORTS.laptop });
  const getNote = (index) => getMessage(page, new RegExp(`Note ${index}$`));
  const unreadButton = page.getByRole('button', { name: '50 unread messages', exact: true });
  await page.getByRole('link', { name: /^Chat/ }).first().press('Enter');

  await expect(unreadButton).toBeVisible();
  await page.getByRole('region', { name: 'Messages' }).press('Tab');
  await expect(unreadButton).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(page.getByText('New messages', { exact: true })).toBeInViewport();
  await expect(getNote(0).locator('..')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await getNote(0).getByRole('button').focus();
  for (let index = 1; index < 50; index++) {
    await expect(getNote(index)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(getNote(index).getByRole('button')).toBeFocused();
  }

  await page.keyboard.press('Enter');
  await page.getByRole('menuitem', { name: 'Reply' }).press('Enter');
  await expect(getComposer(page)).toBeFocused();
  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Cancel reply' })).toBeHidden();

  await page.keyboard.type('Read\n');
  await getMessage(page, 'Read').getByRole('button').press('Enter');
  await page.getByRole('menuitem', { name: 'Edit' }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'Text' })).toBeFocused();
  await page.keyboard.type(' them all\n');
  await expect(getMessage(page, 'Read them all').getByRole('button')).toBeFocused();
});

test('a direct photo disappears on time, even offline', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, tomas] = await createForum(['Nora', 'Tomas']);
  const picture = sharp(Buffer.from(drawLandscape({ palette: 'dawn', seed: 3, hasLake: true })));
  const senderPage = await openAs(tomas);
  await senderPage.goto(`/chat/${nora.memberId}`);
  await senderPage.getByRole('button', { name: 'Chat details' }).click();
  await expectAccessible(senderPage);
  await captureScreens(senderPage, 'chat-details');
  await senderPage.getByRole('radio', { name: 'After 1 day' }).click();

  const fileChooser = senderPage.waitForEvent('filechooser');
  await senderPage.getByRole('button', { name: 'Add a photo' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'lake.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() });
  await expect(senderPage.getByRole('img', { name: 'Photo to send' })).toBeVisible();
  await submitMessage(senderPage, 'Lake house, free in April.');

  const page = await openAs(nora);
  await page.clock.install();
  await page.goto(`/chat/${tomas.memberId}`);
  await expect(page.getByText('Tomas set new messages to disappear after 1 day')).toBeVisible();
  await captureScreens(page, 'chat-photo');
  await page.getByRole('button', { name: 'Open photo' }).click();
  await expect(page.getByRole('dialog', { name: 'Photo' }).locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1500,
  );

  await page.context().setOffline(true);
  await page.clock.fastForward(DAY_MS);
  await expect(page.getByText('Lake house')).toHaveCount(0);
  await expect(getComposer(page)).toBeVisible();
});

test('a long thread opens at its end, pages back and jumps', { tag: '@chat' }, async ({ createForum, openAs }) => {
  const [nora, idris] = await createForum(['Nora', 'Idris']);
  const ids = await sendNumberedTexts(idris, 200);
  await sendText(idris, 'As I said', { replyToId: ids[3] });
  const page = await openAs(nora);
  const getNote = (index) => page.getByRole('article').getByText(`Note ${index}`, { exact: true });
  const latestButton = page.getByRole('button', { name: 'Go to the latest message' });

  await page.goto('/chat/forum');
  await expect(getMessage(page, 'As I said')).toBeInViewport();
  await captureScreens(page, 'chat-long');
  await page.getByRole('button', { name: '99+ unread messages' }).click();
  await expect(page.getByText('New messages', { exact: true })).toBeInViewport();

  await latestButton.click();
  await page.getByRole('button', { name: 'Idris Note 3' }).click();
  await expect(getNote(4)).toBeInViewport();

  await page.goto(`/chat/forum?message=${ids[100]}`);
  await expect(getNote(100)).toBeInViewport();
  await expect(getMessage(page, /Note 100$/).locator('..')).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  expect(await listJumpsWhileScrollingToStart(page)).toEqual([]);

  await submitMessage(page, 'Caught up');
  await expect(getMessage(page, 'Caught up')).toBeInViewport();
});
