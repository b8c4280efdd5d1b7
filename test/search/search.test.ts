import { deleteMessage, editMessage, setThreadRetention } from '@forum/core/features/chat/commands';
import { addAddendum } from '@forum/core/features/meetings/minutes/commands';
import { deleteParkingItem } from '@forum/core/features/parking-lot/commands';
import { KindSearch, PAGE_SIZE } from '@forum/core/features/search/kind-search';
import { DAY_MS } from '@forum/core/time/plain-date';
import { describe, expect, onTestFinished, test } from 'vitest';
import { executeAndSync, queueText, sendNumberedTexts, sendText } from '../chat/support';
import { createForum, server, setNetworkMode } from '../meetings/support/forum-fixture';
import { createMeeting, lockWithAction, syncMembers, writeMinutes } from '../meetings/support/meeting-builders';
import { parkItem } from '../parking-lot/support';
import { MONTH, writeAndShare, writeDraft } from '../updates/support';

/** Resolves once the search is paused or complete. It keeps following changes until the test ends. */
async function runSearch({ sync }, kind, term) {
  let state;
  const onChange = (nextState) => (state = nextState);
  const search = new KindSearch({ sync, kind, terms: [term], onChange, onError: expect.unreachable });
  search.start();
  onTestFinished(() => search.stop());
  await expect.poll(() => state?.status).toBeOneOf(['paused', 'complete']);
  return {
    loadMore: () => search.loadMore(),
    getStatus: () => state.status,
    listIds: () => state.results.map(({ id }) => id),
    listPaths: () => state.results.map(({ path }) => path),
  };
}

const findPaths = async (member, kind, term) => (await runSearch(member, kind, term)).listPaths();

describe('meetings', () => {
  test('a match in the minutes leads to its line', async () => {
    const [moderator] = await createForum();
    const { id: meetingId } = await createMeeting(moderator);
    await writeMinutes(moderator, meetingId, 'Opening\n\nThe deck is late\nA second deck');

    expect(await findPaths(moderator, 'minutes', 'deck')).toEqual([`/meetings/${meetingId}?match=line-2`]);
  });

  test('a match in an addendum leads to the addendum', async () => {
    const [moderator] = await createForum();
    const { id: meetingId } = await createMeeting(moderator);
    await lockWithAction(moderator, meetingId, { text: 'send deck', ownerId: null });
    const id = moderator.sync.generateId();
    await moderator.sync.execute(addAddendum, { id, meetingId, text: 'A correction' });

    expect(await findPaths(moderator, 'minutes', 'correction')).toEqual([`/meetings/${meetingId}?match=${id}`]);
  });

  test('a match in an action item leads to the item', async () => {
    const [moderator] = await createForum();
    const { id: meetingId } = await createMeeting(moderator);
    const id = await lockWithAction(moderator, meetingId, { text: 'send deck', ownerId: null });

    expect(await findPaths(moderator, 'actions', 'deck')).toEqual([`/meetings/${meetingId}?match=${id}`]);
  });
});

test('a deleted parking item leaves the results', async () => {
  const [member] = await createForum();
  const { id } = await parkItem(member, 'Retreat deposit');
  const search = await runSearch(member, 'parking', 'deposit');
  expect(search.listPaths()).toEqual([`/parking-lot/${id}`]);

  await member.sync.execute(deleteParkingItem, { id });

  await expect.poll(search.listPaths).toEqual([]);
});

describe('updates', () => {
  test('a draft is found by its author alone', async () => {
    const [moderator, author] = await createForum();
    await writeDraft(author, { topic: 'Selling' });
    await syncMembers(moderator);

    expect(await findPaths(author, 'updates', 'selling')).toEqual([`/updates?month=${MONTH}`]);
    expect(await findPaths(moderator, 'updates', 'selling')).toEqual([]);
  });

  test('text in both the draft and the shared copy is found once', async () => {
    const [author] = await createForum();
    await writeAndShare(author, { topic: 'Selling' });

    expect(await findPaths(author, 'updates', 'selling')).toEqual([`/updates/${MONTH}/${author.memberId}?match=topic`]);
  });

  test('an unshared update leaves another member’s results', async () => {
    const [reader, author] = await createForum();
    const editor = await writeAndShare(author, { topic: 'Selling' });
    await syncMembers(reader);
    const search = await runSearch(reader, 'updates', 'selling');
    expect(search.listIds()).toHaveLength(1);

    await editor.unshareUpdate();

    await expect.poll(search.listIds).toEqual([]);
  });
});

describe('chat', () => {
  test('results come newest first, a page at a time', async () => {
    const [member] = await createForum();
    const expectedIds = (await sendNumberedTexts(member, PAGE_SIZE + 2)).reverse();
    const search = await runSearch(member, 'chat', 'note');
    expect(search.listIds()).toEqual(expectedIds.slice(0, PAGE_SIZE));

    search.loadMore();

    await expect.poll(search.getStatus).toBe('complete');
    expect(search.listIds()).toEqual(expectedIds);
  });

  test('a message deleted while the scan is paused is not added', async () => {
    const [member] = await createForum();
    const [oldestId] = await sendNumberedTexts(member, PAGE_SIZE + 1);
    const search = await runSearch(member, 'chat', 'note');
    await executeAndSync(member, deleteMessage, { id: oldestId });

    search.loadMore();

    await expect.poll(search.getStatus).toBe('complete');
    expect(search.listIds()).not.toContain(oldestId);
  });

  test('a message that no longer matches leaves the results', async () => {
    const [member] = await createForum();
    const id = await sendText(member, 'Lake house');
    const search = await runSearch(member, 'chat', 'lake');
    expect(search.listIds()).toEqual([id]);

    await member.sync.execute(editMessage, { id, recipientId: null, body: 'Town house' });

    await expect.poll(search.listIds).toEqual([]);
  });

  test('a direct message leads its recipient to the sender’s thread, and a third member nowhere', async () => {
    const [thirdMember, sender, recipient] = await createForum();
    const id = await sendText(sender, 'Between us', { recipientId: recipient.memberId });
    await syncMembers(thirdMember, recipient);

    expect(await findPaths(recipient, 'chat', 'between')).toEqual([`/chat/${sender.memberId}?message=${id}`]);
    expect(await findPaths(thirdMember, 'chat', 'between')).toEqual([]);
  });

  test('offline, pending messages and pending deletions count', async () => {
    const [member] = await createForum();
    const [keptId, deletedId] = await sendNumberedTexts(member, 2);
    setNetworkMode(member, 'offline');
    await member.sync.execute(deleteMessage, { id: deletedId });
    const pendingId = await queueText(member, 'Note from a tunnel');

    expect((await runSearch(member, 'chat', 'note')).listIds()).toEqual([pendingId, keptId]);
  });

  test('offline, an expired message is not found', async () => {
    const [member] = await createForum();
    const permanentId = await sendText(member, 'Permanent note');
    await executeAndSync(member, setThreadRetention, { recipientId: null, retentionDays: 1 });
    await sendText(member, 'Temporary note');
    setNetworkMode(member, 'offline');

    server.clock.advanceTime(2 * DAY_MS);
    onTestFinished(() => server.clock.resetTime());

    expect((await runSearch(member, 'chat', 'note')).listIds()).toEqual([permanentId]);
  });
});
