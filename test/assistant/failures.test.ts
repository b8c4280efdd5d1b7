import { requireAiProvider } from '@forum/core/features/assistant/ai-request';
import { mediaItems } from '@forum/core/features/media/tables';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createOfflineNetwork, createTestForum, restartTestMember } from '../support/forum';
import { startTestServer } from '../support/server';
import {
  addPhoto,
  createRecordingProvider,
  organizeDraft,
  sendMessage,
  startVideo,
  waitForever,
  waitForVideo,
} from './support';

const UNAVAILABLE = { title: 'Assistant unavailable' };

async function startForum(ai, settings = {}) {
  const server = await startTestServer({ parts: { ai }, settings });
  onTestFinished(() => server.close());
  const [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
  return { server, ann, ben };
}

function throwError() {
  throw new Error('The model crashed');
}

describe.each([
  ['hangs', waitForever, { AI_TIMEOUT_MS: '20', AI_VIDEO_TIMEOUT_MS: '20' }],
  ['throws', throwError, {}],
  ['returns nonsense', async () => ({ text: 42, 'business.peak': '', mp4: 'video' }), {}],
])('a provider that %s', (_, method, settings) => {
  const ai = { organizeUpdate: method, replyToMessage: method, generateVideo: method };

  test('makes the assistant and organizing unavailable', async () => {
    const { ann } = await startForum(ai, settings);

    await expect(sendMessage(ann, 'Hello')).rejects.toMatchObject(UNAVAILABLE);
    await expect(organizeDraft(ann)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('fails the video for every member', async () => {
    const { ann, ben } = await startForum(ai, settings);

    const id = await startVideo(ann, [await addPhoto(ann)]);

    expect(await waitForVideo(ben, id)).toMatchObject({ generationStatus: 'failed' });
  });
});

test('a timeout aborts the provider’s signal', async () => {
  const ai = createRecordingProvider();
  ai.replyToMessage.mockImplementation(waitForever);
  const { ann } = await startForum(ai, { AI_TIMEOUT_MS: '20' });

  await sendMessage(ann, 'Hello').catch(() => undefined);

  expect(ai.replyToMessage).toHaveBeenCalledWith(expect.anything(), expect.objectContaining({ aborted: true }));
});

test('a provider cannot suggest a rating, or a field that was not sent', async () => {
  const texts = { 'business.peak': 'A good month.', 'business.rating': 10, topic: 'Invented' };
  const { ann } = await startForum({ organizeUpdate: async () => texts });

  expect(await organizeDraft(ann, { 'business.peak': 'a good month', 'business.rating': 4 })).toEqual([
    { field: 'business.peak', originalText: 'a good month', suggestedText: 'A good month.' },
  ]);
});

test('without a provider, each AI request says that AI is not set up', async () => {
  const { ann } = await startForum(undefined);
  const expectedError = { title: 'AI is not set up' };

  await expect(requireAiProvider(ann.client.session)).rejects.toMatchObject(expectedError);
  await expect(sendMessage(ann, 'Hello')).rejects.toMatchObject(expectedError);
  await expect(organizeDraft(ann)).rejects.toMatchObject(expectedError);
  await expect(startVideo(ann, [await addPhoto(ann)])).rejects.toMatchObject(expectedError);
});

test('a video that the server does not start leaves no vault item', async () => {
  const { ann } = await startForum(undefined);

  await startVideo(ann, [await addPhoto(ann)]).catch(() => undefined);
  await ann.sync.waitUntilSynced();

  expect(await ann.sync.listRows(mediaItems)).toMatchObject([{ kind: 'photo' }]);
});

test('offline, an AI request needs a connection', async () => {
  const { server, ann } = await startForum(createRecordingProvider());
  const offlineAnn = await restartTestMember(server, ann, { network: createOfflineNetwork(server) });

  await expect(organizeDraft(offlineAnn)).rejects.toThrow('Needs connection');
});

test('text requests are rate-limited per member', async () => {
  const { ann, ben } = await startForum(createRecordingProvider(), { RATE_LIMIT_MULTIPLIER: '1' });
  for (let requestCount = 0; requestCount < 30; requestCount++) await organizeDraft(ann);

  await expect(sendMessage(ann, 'Hello')).rejects.toThrow('Too many tries');
  await expect(sendMessage(ben, 'Hello')).resolves.toMatchObject({ text: 'You said: Hello' });
});
