import { clearConversation, deleteMemory } from '@forum/core/features/assistant/commands';
import { confirmProposal, dismissProposal } from '@forum/core/features/assistant/conversation';
import { assistantExchanges, assistantMemories } from '@forum/core/features/assistant/tables';
import { saveEntry } from '@forum/core/features/finance/save-entry';
import { exportMyData } from '@forum/core/features/my-data/data-export';
import { parkingItems } from '@forum/core/features/parking-lot/tables';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildExpense } from '../finance/support/entry-builders';
import { syncMembers } from '../meetings/support/meeting-builders';
import { createOfflineNetwork, createTestForum, restartTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import { createRecordingProvider, sendMessage } from './support';

const ai = createRecordingProvider();
const server = await startTestServer({ parts: { ai } });
afterAll(() => server.close());

let ann;
let ben;
beforeEach(async () => {
  vi.clearAllMocks();
  [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
});

describe('fixed commands', () => {
  test.each([
    ['what’s my next meeting', 'No meeting is planned yet.'],
    ['what are my action items', 'You have no open action items.'],
    ['what do I owe', 'You owe nothing.'],
    ['start check-in', 'Here is your check-in.'],
    ['remember that I sail', 'I’ll remember that.'],
    ['add parking lot item pricing', 'Added to the parking lot, where your forum can see it.'],
  ])('"%s" is answered offline', async (message, expectedText) => {
    const offlineAnn = await restartTestMember(server, ann, { network: createOfflineNetwork(server) });

    expect((await sendMessage(offlineAnn, message)).text).toBe(expectedText);
  });

  test('a parking-lot command without a topic adds nothing', async () => {
    await sendMessage(ann, 'add parking lot item');

    expect(await ann.sync.listRows(parkingItems)).toEqual([]);
  });

  test('a creditor is told who owes them', async () => {
    await saveEntry(ann.sync, buildExpense(ann.memberId, 6000, [ann.memberId, ben.memberId]));

    expect((await sendMessage(ann, 'what do I owe')).text).toBe('You owe nothing.\nBen owes you $30.00.');
  });
});

describe('memory', () => {
  test('stores a repeated fact once', async () => {
    await sendMessage(ann, 'Remember that I sail.');
    await sendMessage(ann, 'remember that i sail');

    expect(await ann.sync.listRows(assistantMemories)).toMatchObject([{ fact: 'I sail' }]);
  });

  test('refuses a fact over the length limit', async () => {
    await expect(sendMessage(ann, `Remember that ${'x'.repeat(501)}`)).rejects.toThrow('500 characters');
  });

  test('cannot be deleted by another member', async () => {
    await sendMessage(ben, 'Remember that I sail');
    await syncMembers(ann, ben);
    const [{ id }] = await ben.sync.listRows(assistantMemories);

    await expect(ann.sync.execute(deleteMemory, { id })).rejects.toThrow('It is no longer there.');
  });

  test('is part of the data download', async () => {
    await sendMessage(ann, 'Remember that I sail');

    expect(await exportMyData(ann.client.session, '2027-01-14')).toMatch(/Assistant memory\n=+\n\nI sail/);
  });
});

test('clearing the conversation deletes only the member’s own exchanges', async () => {
  await sendMessage(ann, 'Hello');
  await sendMessage(ben, 'Hello');
  await syncMembers(ann, ben);

  await ann.sync.execute(clearConversation, {});
  await syncMembers(ann, ben);

  expect(await ann.sync.listRows(assistantExchanges)).toHaveLength(0);
  expect(await ben.sync.listRows(assistantExchanges)).toHaveLength(1);
});

describe('a proposal', () => {
  const proposal = { type: 'add-parking-item', text: 'Pricing', isUrgent: true, isImportant: false };
  let exchange;
  beforeEach(async () => {
    ai.replyToMessage.mockResolvedValueOnce({ text: 'Shall I park it?', proposal });
    await sendMessage(ann, 'Pricing worries me');
    [exchange] = await ann.sync.listRows(assistantExchanges);
  });

  test('has no effect until it is confirmed', async () => {
    expect(await ann.sync.listRows(parkingItems)).toEqual([]);
  });

  test('is carried out when confirmed', async () => {
    await confirmProposal(ann.sync, exchange, 'UTC');
    await syncMembers(ann, ben);

    expect(await ben.sync.listRows(parkingItems)).toMatchObject([{ text: 'Pricing', isUrgent: true }]);
  });

  test.each([
    ['confirmed', confirmProposal],
    ['dismissed', dismissProposal],
  ])('is no longer offered once %s', async (_, answerProposal) => {
    await answerProposal(ann.sync, exchange, 'UTC');

    expect((await ann.sync.getRow(assistantExchanges, exchange.id)).content.reply.proposal).toBeUndefined();
  });
});
