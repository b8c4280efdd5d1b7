import { DEMO_ACCOUNTS } from '../../dev/demo/members';
import { seedDemo } from '../../dev/demo/seed-demo';
import { nodeCrypto } from '../../dev/node-platform';
import { createTestUser } from '../support/forum';
import { expectAccessible, expectNoHorizontalOverflow } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { unlockWithPassword } from './support/locks';
import { listRoutes } from './support/routes';
import { captureScreens, VIEWPORTS } from './support/screens';
import { enterEmailCode } from './support/sign-up';

const MEMBER_ROUTES_TIMEOUT_MS = 20 * 60_000;

/** For each route prefix with parameters: a query for a matching path in the forum `$1`. */
const PATH_QUERIES = {
  '/chat/[thread]': "select '/chat/forum' from forums",
  '/constitution/[number]': "select '/constitution/1' from forums",
  '/deep-dives/[id]': "select '/deep-dives/' || id from deep_dives",
  '/deep-dives/new': "select '/deep-dives/new?item=' || id from parking_items",
  '/finance/[id]': "select '/finance/' || id from (select * from ledger_entries where kind = 'expense') expenses",
  '/finance/balances/[partyId]': "select '/finance/balances/' || id from members",
  '/meetings/[id]': "select '/meetings/' || id from (select * from meetings where starts_at > now()) upcoming",
  '/meetings/polls/[pollId]': "select '/meetings/polls/' || id from date_polls",
  '/parking-lot/[id]': "select '/parking-lot/' || id from parking_items",
  '/updates/[month]/[memberId]': "select '/updates/' || month || '/' || member_id from shared_updates",
  '/updates/[month]': "select '/updates/' || month from shared_updates",
  '/vault/albums/[id]': "select '/vault/albums/' || id from albums",
};

async function resolveRoute(server, forumId, route) {
  const prefix = Object.keys(PATH_QUERIES).find((candidate) => route.startsWith(candidate));
  if (!prefix) return route;
  const text = `${PATH_QUERIES[prefix]} where forum_id = $1 order by sequence limit 1`;
  const { rows } = await server.db.pool.query({ text, values: [forumId], rowMode: 'array' });
  return route.replace(prefix, rows[0][0]);
}

async function openPath(page, path, member) {
  expect(path, 'PATH_QUERIES must cover each route parameter').not.toContain('[');
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
  if (path.startsWith('/vault')) await unlockWithPassword(page, member);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function inspectScreen(page, name) {
  await expectAccessible(page);
  await expectNoHorizontalOverflow(page);
  await captureScreens(page, name.replace(/\W+/g, '_'));
}

test.describe('every route', { tag: '@a11y' }, () => {
  test.use({ viewport: VIEWPORTS.narrow });

  test('is accessible in the demo forum', async ({ server, openAs }) => {
    test.setTimeout(MEMBER_ROUTES_TIMEOUT_MS);
    const [moderator] = DEMO_ACCOUNTS;
    const { blobs, settings, logDestination } = server.context;
    await seedDemo(server.db, { blobs, settings, logDestination });
    const { rows } = await server.db.pool.query(
      'select forum_id from members join users on users.id = user_id where email = $1',
      [moderator.email],
    );
    const page = await openAs(moderator);

    for (const route of listRoutes('member')) {
      await openPath(page, await resolveRoute(server, rows[0].forum_id, route), moderator);
      await inspectScreen(page, `demo${route}`);
    }
  });

  test('is accessible in an empty forum with long names, in dark mode', async ({ createForum, openAs }) => {
    test.setTimeout(MEMBER_ROUTES_TIMEOUT_MS);
    const [moderator] = await createForum(
      ['Wilhelmina-Alexandrina Featherstonehaugh-Cholmondeley', 'Bartholomew Maximilian Oyelaran-Vanderheyden III'],
      { name: 'The Greater Lakeshore Founders and Presidents Roundtable' },
    );
    const page = await openAs(moderator, { colorScheme: 'dark' });

    for (const route of listRoutes('member').filter((candidate) => !candidate.includes('['))) {
      await openPath(page, route, moderator);
      await inspectScreen(page, `empty${route}`);
    }
  });

  test('is accessible when signed out', async ({ page }) => {
    for (const route of [...listRoutes('signed-out'), '/no-such-page']) {
      await openPath(page, route);
      await inspectScreen(page, `entry${route}`);
    }
  });

  test('is accessible before joining a forum', async ({ server, openAs }) => {
    const page = await openAs(await createTestUser(server, 'Nora Ashdown', { crypto: nodeCrypto }));

    for (const route of listRoutes('no-forum')) {
      await openPath(page, route);
      await inspectScreen(page, `entry${route}`);
    }
  });

  test('is accessible after signing in by email code', async ({ page, server, createForum }) => {
    const [{ email }] = await createForum(['Nora Ashdown', 'Idris Okonta']);
    await page.goto('/sign-in-code');
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    await enterEmailCode(page, server, email);
    await expect(page).toHaveURL('/unlock');

    for (const route of listRoutes('needs-unlock')) {
      await openPath(page, route);
      await inspectScreen(page, `entry${route}`);
    }
  });
});
