import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/server';
import { decryptSharedTexts } from './support/database-reader';
import { listSharedTexts, signInWithPassword } from './support/members';
import { Simulation } from './support/simulation';

const server = await startTestServer();
afterAll(server.close);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'writeText',
    'writeTextOffline',
    'addMember',
    'removeMember',
    'leaveForum',
    'handOverOffice',
    'recoverWithVouch',
    'changePassword',
    'reportStolenDevice',
  ),
  memberIndex: fc.nat(11),
  writerIndex: fc.nat(11),
  crashes: fc.boolean(),
});

async function verifyOutcome(simulation: Simulation) {
  const { forumId, members, expectedTexts, abandonedTexts, exclusions, publicKeys } = simulation;
  for (const member of members) await simulation.connectDevice(member);
  const { rowCount } = await server.db.pool.query('select from exercise_templates where forum_id = $1', [forumId]);
  const texts = await listSharedTexts(members[0]);

  expect(texts, 'every stored row opens').toHaveLength(rowCount);
  expect(texts.filter((text) => !abandonedTexts.includes(text)).sort(), 'no write is lost').toEqual(
    expectedTexts.sort(),
  );
  for (const member of members) {
    const newDevice = await signInWithPassword(server, member);
    expect(await listSharedTexts(member), 'a member’s device opens every row').toEqual(texts);
    expect(await listSharedTexts(newDevice), 'a member’s new device opens every row').toEqual(texts);
    await newDevice.client.close();
  }
  for (const exclusion of exclusions) {
    const openedTexts = await decryptSharedTexts(server, forumId, exclusion.identities, [...publicKeys]);
    const leakedTexts = texts.slice(exclusion.rowCount).filter((text) => openedTexts.includes(text));
    expect(leakedTexts, 'excluded keys open nothing later').toEqual([]);
  }
}

it('keeps the history whole for members, and closed to excluded keys', { timeout: 300_000 }, async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 16 }), async (steps) => {
    const simulation = new Simulation(server);
    const getMember = (index: number) => simulation.members[index % simulation.members.length];
    await simulation.start();
    try {
      for (const { action, memberIndex, writerIndex, crashes } of steps) {
        await simulation[action](getMember(memberIndex), crashes);
        await simulation.writeText(getMember(writerIndex), false);
      }
      await verifyOutcome(simulation);
    } finally {
      await simulation.stop();
    }
  });

  await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
});
