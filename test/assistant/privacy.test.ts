import { deleteMemory } from '@forum/core/features/assistant/commands';
import { assistantExchanges, assistantMemories } from '@forum/core/features/assistant/tables';
import { auditEvents } from '@forum/core/sync/system-tables';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { getSyncClient } from '../../dev/headless-forum';
import { createMeeting, syncMembers } from '../meetings/support/meeting-builders';
import { signInWithPassword } from '../membership/support/members';
import { findMarkers, markText } from '../registry/support/scenario';
import { dumpDatabase } from '../support/database-dump';
import { createTestForum } from '../support/forum';
import { readStoredFiles } from '../support/media';
import { startTestServer } from '../support/server';
import {
  addPhoto,
  createFakeJpeg,
  createRecordingProvider,
  organizeDraft,
  sendMessage,
  startVideo,
  waitForVideo,
} from './support';

const ai = createRecordingProvider();
const server = await startTestServer({ parts: { ai }, settings: { LOG_LEVEL: 'debug' } });
afterAll(() => server.close());

let ann;
let ben;
beforeEach(async () => {
  vi.resetAllMocks();
  [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
});

function listRequests(method) {
  return method.mock.calls.map(([request]) => request);
}

async function readServerState() {
  const files = await readStoredFiles(server);
  return [
    await dumpDatabase(server.db),
    ...files.map(({ content }) => content.toString('latin1')),
    ...server.logs,
  ].join();
}

describe('what the provider receives', () => {
  test('a message comes with the member’s own facts, and no earlier exchange', async () => {
    await createMeeting(ben);
    await sendMessage(ben, 'Remember that I row');
    await syncMembers(ann, ben);
    await sendMessage(ann, 'Remember that I sail');
    await sendMessage(ann, 'What’s my next meeting?');

    await sendMessage(ann, 'How should I prepare?');

    expect(listRequests(ai.replyToMessage)).toEqual([{ message: 'How should I prepare?', facts: ['I sail'] }]);
  });

  test('a fact deleted on one device is not sent from another', async () => {
    await sendMessage(ann, 'Remember that I sail');
    await ann.sync.waitUntilSynced();
    const otherDevice = await signInWithPassword(server, ann);
    await getSyncClient(otherDevice.client).waitUntilSynced();
    const [{ id }] = await ann.sync.listRows(assistantMemories);
    await ann.sync.execute(deleteMemory, { id });
    await ann.sync.waitUntilSynced();

    await sendMessage(otherDevice, 'Do I sail?');

    expect(listRequests(ai.replyToMessage)).toEqual([{ message: 'Do I sail?', facts: [] }]);
  });

  test('an update comes as its texts alone', async () => {
    await organizeDraft(ann, { 'family.peak': 'a quiet week', 'family.rating': 3, 'family.feelings': ['Sad'] });

    expect(listRequests(ai.organizeUpdate)).toEqual([{ 'family.peak': 'a quiet week' }]);
  });

  test('a video comes as its prompt and the selected photos alone', async () => {
    await addPhoto(ben, 'by Ben');
    await addPhoto(ann, 'not selected');

    await waitForVideo(ann, await startVideo(ann, [await addPhoto(ann, 'selected')], 'Retreat'));

    expect(listRequests(ai.generateVideo)).toEqual([{ prompt: 'Retreat', images: [createFakeJpeg('selected')] }]);
  });

  test('another member’s photo is refused', async () => {
    const photo = await addPhoto(ben);
    await syncMembers(ann, ben);

    await expect(startVideo(ann, [photo])).rejects.toThrow('only photos and clips that you added');
    expect(ai.generateVideo).not.toHaveBeenCalled();
  });
});

describe('the database, files and logs', () => {
  async function sendMarkedRequests() {
    await sendMessage(ann, markText('Remember that I sail'));
    await Promise.allSettled([sendMessage(ann, markText('Hello')), organizeDraft(ann, { topic: markText('Selling') })]);
    const photo = await addPhoto(ann, markText('A photo'));
    const video = await waitForVideo(ann, await startVideo(ann, [photo], markText('Retreat')));
    await ann.sync.waitUntilSynced();
    return video;
  }

  const methods = [ai.replyToMessage, ai.organizeUpdate, ai.generateVideo];

  test('hold nothing of a request or its result', async () => {
    const video = await sendMarkedRequests();

    expect(video.generationStatus).toBe('ready');
    for (const method of methods) expect(findMarkers(JSON.stringify(listRequests(method)))).not.toEqual([]);
    expect(findMarkers(await readServerState())).toEqual([]);
  });

  test('hold nothing of a request that the provider quotes in an error', async () => {
    for (const method of methods)
      method.mockImplementation((request) => Promise.reject(new Error(JSON.stringify(request))));

    await sendMarkedRequests();

    expect(server.logs.filter((line) => line.includes('AI provider call failed'))).toHaveLength(methods.length);
    expect(findMarkers(await readServerState())).toEqual([]);
  });

  test('do not hold a generated video’s file key', async () => {
    const { fileKey } = await sendMarkedRequests();

    expect(await readServerState()).not.toContain(fileKey);
  });
});

test('the Moderator receives no exchange, memory or assistant audit event of another member', async () => {
  await sendMessage(ben, 'Remember that I row');
  await syncMembers(ann, ben);

  expect(await ann.sync.listRows(assistantExchanges)).toEqual([]);
  expect(await ann.sync.listRows(assistantMemories)).toEqual([]);
  expect((await ann.sync.listRows(auditEvents)).filter(({ action }) => action.startsWith('assistant'))).toEqual([]);
});
