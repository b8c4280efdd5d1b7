import { TOKEN_LIFETIME_MS } from '@forum/core/features/accounts/routes';
import type { Database } from '@forum/server/db/database';
import type { ServerParts } from '@forum/server/server-context';
import { today } from '@internationalized/date';
import { sortBy, zipObject } from 'es-toolkit';
import { createAdjustableClock, type AdjustableClock } from '../adjustable-clock';
import { createDevServer } from '../dev-server';
import { createHeadlessForum, signUpUser, type HeadlessMember } from '../headless-forum';
import { createMemoryMailbox, type MemoryMailbox } from '../memory-mailbox';
import { createNodePlatform } from '../node-platform';
import { runWithLowCostInvites } from '../setup-crypto';
import {
  DEMO_ACCOUNTS,
  DEMO_FORUM_NAME,
  DEMO_HISTORY_DAYS,
  DEMO_MEMBER_NAMES,
  DEMO_TIME_ZONE,
  type DemoMemberKey,
} from './members';
import { getDemoInstant, type DemoStep } from './timeline';
import { demoTimelines } from './timelines';

function createMembers(serverUrl: string, mailbox: MemoryMailbox, clock: AdjustableClock): Promise<HeadlessMember[]> {
  return runWithLowCostInvites(async (crypto) => {
    const users = await Promise.all(
      DEMO_ACCOUNTS.map((account) =>
        signUpUser(createNodePlatform(serverUrl, { name: 'iPhone 16', crypto, clock }), mailbox, account),
      ),
    );
    return createHeadlessForum(users, { name: DEMO_FORUM_NAME, timeZone: DEMO_TIME_ZONE });
  });
}

function listPastSteps(members: HeadlessMember[]): DemoStep[] {
  const memberKeys = Object.keys(DEMO_MEMBER_NAMES) as DemoMemberKey[];
  const demoMembers = members.map((member) => ({ ...member, name: member.displayName }));
  const forum = { members: zipObject(memberKeys, demoMembers), today: today(DEMO_TIME_ZONE) };
  const steps = demoTimelines.flatMap((listSteps) => listSteps(forum)).filter(({ at }) => at.getTime() < Date.now());
  return sortBy(steps, [({ at }) => at.getTime()]);
}

async function runTimelines(members: HeadlessMember[], clock: AdjustableClock): Promise<void> {
  let renewalTimeMs = clock.now() + TOKEN_LIFETIME_MS / 2;
  for (const { at, actor, run } of listPastSteps(members)) {
    while (renewalTimeMs < at.getTime()) {
      clock.setTime(renewalTimeMs);
      await Promise.all(members.map(({ client }) => client.renewSession()));
      renewalTimeMs += TOKEN_LIFETIME_MS / 2;
    }
    clock.setTime(Math.max(at.getTime(), clock.now()));
    await actor.sync.waitUntilSynced();
    await run(actor.sync);
    await actor.sync.waitUntilSynced();
    const [refused] = actor.sync.status.getState().refusedCommands;
    if (refused)
      throw new Error(`Demo command "${refused.name}" at ${at.toISOString()} was refused: ${refused.reason}`);
  }
}

/** Plays the demo forum's history through headless clients, against a private server with a backdated clock. */
export async function seedDemo(db: Database, parts: Partial<ServerParts> = {}): Promise<void> {
  const clock = createAdjustableClock();
  clock.setTime(getDemoInstant(today(DEMO_TIME_ZONE).subtract({ days: DEMO_HISTORY_DAYS + 1 }), '10:00').getTime());
  const mailbox = createMemoryMailbox();
  const server = await createDevServer({ ...parts, db, clock, mailer: mailbox });
  const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const members = await createMembers(serverUrl, mailbox, clock);
  try {
    await runTimelines(members, clock);
  } finally {
    await Promise.all(members.map(({ client }) => client.close()));
    await server.close();
  }
}
