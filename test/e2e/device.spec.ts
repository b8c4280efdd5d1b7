import { nodeCrypto } from '../../dev/node-platform';
import { addTestMember } from '../support/forum';
import { expect, test } from './support/fixtures';
import { captureScreens } from './support/screens';

const FORUM_HEADING = { name: 'Test Forum' };

test('a sign-in survives a reload', async ({ createForum, openAs }) => {
  const [nora] = await createForum(['Nora', 'Idris']);
  const page = await openAs(nora);

  await page.reload();

  await expect(page.getByRole('heading', FORUM_HEADING)).toBeVisible();
  await captureScreens(page, 'home');
});

test('a second tab shares the sign-in, and takes over the connection when the first closes', async ({
  createForum,
  openAs,
  server,
}) => {
  const [nora] = await createForum(['Nora']);
  const firstTab = await openAs(nora);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/members');
  await expect(secondTab.getByRole('main').getByText('Nora').first()).toBeVisible();

  await firstTab.close();
  await addTestMember(server, nora, 'Idris', { crypto: nodeCrypto });

  await expect(secondTab.getByText('Idris', { exact: true })).toBeVisible();
});
