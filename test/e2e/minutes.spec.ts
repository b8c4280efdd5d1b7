import { takePen } from '@forum/core/features/meetings/minutes/commands';
import { createMeeting, getMinutes, syncMembers, writeMinutes } from '../meetings/support/meeting-builders';
import { expect, test } from './support/fixtures';
import { captureScreens, VIEWPORTS } from './support/screens';

test('an action in locked minutes appears on its owner’s Home without a reload @check9', async ({
  createForum,
  openAs,
}) => {
  const [a, b] = await createForum(['A', 'B']);
  const [page, ownerPage] = await Promise.all([
    openAs(a, { timezoneId: 'America/Chicago' }),
    openAs(b, { timezoneId: 'America/Los_Angeles' }),
  ]);

  await page.getByRole('link', { name: 'Schedule meeting' }).click();
  await page.getByRole('button', { name: 'Save meeting' }).click();
  await page.getByRole('link', { name: 'Write minutes' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).pressSequentially('Action: send deck @B');
  await captureScreens(page, 'minutes-editor');
  await page.getByRole('button', { name: 'Lock minutes' }).click();
  await page.getByLabel('Due date', { exact: true }).fill('2099-02-12');
  await page.getByRole('dialog').getByRole('button', { name: 'Lock minutes' }).click();

  await expect(page.getByRole('heading', { name: 'Summary' })).toBeVisible();
  await expect(ownerPage.getByRole('checkbox', { name: 'Send deck' })).not.toBeChecked();
  await expect(ownerPage.getByText('Due Feb 12', { exact: true })).toBeVisible();

  await ownerPage.getByRole('checkbox', { name: 'Send deck' }).click();
  await expect(page.getByRole('checkbox', { name: 'Send deck' })).toBeChecked();
});

test('mentions are completed or questioned, and open actions are carried over @meetings', async ({
  createForum,
  openAs,
}) => {
  const [nora] = await createForum(['Nora Ashdown', 'Mary Ann Cole', 'Mary Diaz']);
  const meeting = await createMeeting(nora, -1);
  const nextMeeting = await createMeeting(nora, 28);
  const page = await openAs(nora, { viewport: VIEWPORTS.laptop });
  await page.goto(`/meetings/${meeting.id}`);

  const input = page.getByRole('textbox', { name: 'Minutes' });
  await input.fill('\n[ ] pay venue by tomorrow @Mary');
  await input.press('ControlOrMeta+Home');
  await input.pressSequentially('Action: book room @ma');
  await expect(page.getByRole('button', { name: /^Mention/ })).toHaveCount(2);
  await input.press('ArrowDown');
  await input.press('Enter');
  await input.pressSequentially('soon');
  await expect(input).toHaveValue('Action: book room @Mary Diaz soon\n[ ] pay venue by tomorrow @Mary');

  await page.getByRole('button', { name: 'Lock minutes' }).click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByText('@Mary could be Mary Ann Cole or Mary Diaz')).toBeVisible();
  await expect(dialog.getByLabel('Due date', { exact: true }).last()).not.toHaveValue('');
  await dialog.getByRole('button', { name: 'No owner' }).click();
  await page.getByRole('radio', { name: 'Mary Ann Cole' }).click();
  await dialog.getByRole('button', { name: 'Lock minutes' }).click();

  await page.getByRole('button', { name: 'Add addendum' }).click();
  await page.getByLabel('Correction or addition').fill('The deposit is already paid.');
  await page.getByRole('button', { name: 'Save addendum' }).click();
  await expect(page.getByRole('main').getByText('The deposit is already paid.')).toBeVisible();

  await page.goto(`/meetings/${nextMeeting.id}`);
  await expect(page.getByRole('heading', { name: 'Carried over' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Pay venue.*Mary Ann Cole/ })).toBeVisible();
});

test('minutes typed offline while another member took the pen are offered back @meetings', async ({
  createForum,
  openAs,
}) => {
  const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta']);
  const { id: meetingId } = await createMeeting(nora);
  await writeMinutes(nora, meetingId, 'Opening');
  const page = await openAs(idris);
  await page.goto(`/meetings/${meetingId}/minutes`);
  await expect(page.getByText('Nora Ashdown has the pen')).toBeVisible();
  await page.getByRole('button', { name: 'Take the pen' }).click();
  await expect.poll(() => getMinutes(nora, meetingId)).toMatchObject({ penHolderId: idris.memberId });

  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Minutes' }).fill('Opening\nTyped in a tunnel');
  await expect(page.getByText('Saved on this device', { exact: true })).toBeVisible();
  await nora.sync.execute(takePen, { meetingId });
  await writeMinutes(nora, meetingId, 'Opening\nTyped in the room');
  await syncMembers(nora);
  await page.context().setOffline(false);

  await expect(page.getByText('This text of yours is not in the minutes')).toBeVisible();
  await expect(page.getByText('Not allowed')).toHaveText(['Not allowed: Another member has taken the pen.']);
  await captureScreens(page, 'minutes-conflict');
  await page.getByRole('button', { name: 'Add to the minutes' }).click();
  await expect(page.getByText('This text of yours is not in the minutes')).toBeHidden();
  await expect
    .poll(() => getMinutes(nora, meetingId))
    .toMatchObject({ body: 'Opening\nTyped in the room\n\nTyped in a tunnel' });
});
