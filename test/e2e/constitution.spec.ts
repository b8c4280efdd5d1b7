import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';

test(
  'the Moderator publishes and amends the constitution, and a member signs',
  { tag: '@year' },
  async ({ createForum, openAs }) => {
    const [nora, idris] = await createForum(['Nora Ashdown', 'Idris Okonta', 'Mei Halloran']);
    const moderatorPage = await openAs(nora);
    const memberPage = await openAs(idris);

    await test.step('the starting text becomes version 1', async () => {
      await moderatorPage.getByRole('link', { name: 'Read the text' }).click();
      await expect(moderatorPage.getByRole('heading', { name: 'Experience instead of advice' })).toBeVisible();
      await captureScreens(moderatorPage, 'constitution-start');
      await moderatorPage.getByRole('link', { name: 'Review and publish' }).click();
      await moderatorPage.getByRole('button', { name: 'Publish and sign version 1' }).click();
      await expect(moderatorPage.getByText('1 of 3 signed')).toBeVisible();
    });

    await test.step('a member signs from Home', async () => {
      await memberPage.getByRole('link', { name: 'Read and sign' }).scrollIntoViewIfNeeded();
      await captureScreens(memberPage, 'constitution-home');
      await memberPage.getByRole('link', { name: 'Read and sign' }).click();
      await memberPage.getByRole('button', { name: 'Sign version 1' }).scrollIntoViewIfNeeded();
      await expectAccessible(memberPage);
      await captureScreens(memberPage, 'constitution-sign');
      await memberPage.getByRole('button', { name: 'Sign version 1' }).click();
      await expect(moderatorPage.getByText('2 of 3 signed')).toBeVisible();
      await expectAccessible(memberPage);
    });

    await test.step('an amendment is marked and needs a new signature', async () => {
      await moderatorPage.getByRole('link', { name: 'Edit', exact: true }).click();
      await moderatorPage.getByRole('textbox', { name: 'Text of article 1' }).fill('We meet to tell the truth.');
      await expectAccessible(moderatorPage);
      await captureScreens(moderatorPage, 'constitution-edit');
      await moderatorPage.getByRole('textbox', { name: 'What changed' }).fill('A shorter purpose.');
      await moderatorPage.getByRole('button', { name: 'Publish and sign version 2' }).click();
      await expect(memberPage.getByRole('button', { name: 'Sign version 2' })).toBeVisible();
      await expect(memberPage.getByText('Changed', { exact: true })).toHaveCount(1);
      await memberPage.getByText('A shorter purpose.').scrollIntoViewIfNeeded();
      await captureScreens(memberPage, 'constitution-amended');
    });

    await test.step('the earlier version keeps its text and signatures', async () => {
      await memberPage.getByRole('link', { name: 'Version 1' }).click();
      await expect(memberPage.getByText('We meet to say what we can say nowhere else')).toBeVisible();
      await expect(memberPage.getByText(/^Signed /).filter({ visible: true })).toHaveCount(2);
    });

    await test.step('the invitation on Home can be dismissed', async () => {
      await memberPage.goto('/');
      await expect(memberPage.getByText('Our constitution has changed')).toBeVisible();
      await memberPage.getByRole('button', { name: 'Not now' }).click();
      await expect(memberPage.getByText('Our constitution has changed')).toBeHidden();
    });
  },
);
