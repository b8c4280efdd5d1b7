import { requestVideo } from '@forum/core/features/assistant/commands';
import { retryVideo } from '@forum/core/features/assistant/generate-video';
import { downloadContent } from '@forum/core/features/media/download';
import { mediaItems } from '@forum/core/features/media/tables';
import { createAlbum, deleteVaultItems } from '@forum/core/features/vault/commands';
import { MINUTE_MS } from '@forum/core/time/plain-date';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNodeNetwork } from '../../dev/node-platform';
import { createTestForum, restartTestMember } from '../support/forum';
import { addTestVaultItem, createTestVideo, readStoredFiles } from '../support/media';
import { startTestServer } from '../support/server';
import {
  addPhoto,
  createFakeJpeg,
  createRecordingProvider,
  createVideoResult,
  sendMessage,
  skipDownscaling,
  startVideo,
  waitForever,
  waitForVideo,
} from './support';

let ai;
let server;
let ann;
let ben;
let photo;
beforeEach(async () => {
  ai = createRecordingProvider();
  server = await startTestServer({ parts: { ai } });
  [ann, ben] = await createTestForum(server, ['Ann Archer', 'Ben Baker']);
  photo = await addPhoto(ann);
});
afterEach(() => server.close());

async function readStatus(id) {
  await ben.sync.waitUntilSynced();
  return (await ben.sync.getRow(mediaItems, id))?.generationStatus;
}

/** Returns a function that completes the next render. */
function deferNextRender() {
  let resolveRender;
  ai.generateVideo.mockReturnValueOnce(new Promise((resolve) => (resolveRender = resolve)));
  return () => resolveRender(createVideoResult());
}

test('another member sees the video pending, then downloads it', async () => {
  const completeRender = deferNextRender();
  const id = await startVideo(ann, [photo]);
  expect(await readStatus(id)).toBe('pending');

  completeRender();
  const video = await waitForVideo(ben, id);

  expect(video).toMatchObject({ generationStatus: 'ready', width: 640, height: 360, durationMs: 6000 });
  expect((await createVideoResult()).mp4.equals(await downloadContent(ben.client.session, video))).toBe(true);
});

test('a clip is sent as its poster', async () => {
  const clip = await addTestVaultItem(ann, createTestVideo('frames', createFakeJpeg('poster')));

  await startVideo(ann, [clip]);

  expect(ai.generateVideo.mock.calls[0][0].images).toEqual([createFakeJpeg('poster')]);
});

test('a video joins the album that holds all its sources', async () => {
  const albumId = ann.sync.generateId();
  await ann.sync.execute(createAlbum, { id: albumId, name: 'Retreat' });

  const id = await startVideo(ann, [await addPhoto(ann, 'lake', albumId)]);

  expect(await waitForVideo(ben, id)).toMatchObject({ albumId });
});

test('a retry replaces a failed video, with the same request', async () => {
  ai.generateVideo.mockRejectedValueOnce(new Error('The encoder crashed'));
  const failedVideo = await waitForVideo(ann, await startVideo(ann, [photo], 'Retreat'));

  const id = await retryVideo(ann.client.session, failedVideo.id, skipDownscaling);
  await ann.sync.waitUntilSynced();

  expect(await waitForVideo(ben, id)).toMatchObject({ generationStatus: 'ready' });
  expect(await readStatus(failedVideo.id)).toBeUndefined();
  expect(ai.generateVideo.mock.calls[1][0]).toEqual(ai.generateVideo.mock.calls[0][0]);
});

test('a result that is not an MP4 fails the video', async () => {
  ai.generateVideo.mockResolvedValueOnce({ ...(await createVideoResult()), mp4: Buffer.from('not a video') });

  expect(await waitForVideo(ben, await startVideo(ann, [photo]))).toMatchObject({ generationStatus: 'failed' });
});

test.each([
  [9, 'pending'],
  [10, 'failed'],
])('after %i minutes, a video that no process is rendering is %s', async (minuteCount, expectedStatus) => {
  const id = ann.sync.generateId();
  await ann.sync.execute(requestVideo, { id, fileKey: photo.fileKey, sourceIds: [photo.id], prompt: '' });

  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await server.runJob('fail-expired-videos');

  expect(await readStatus(id)).toBe(expectedStatus);
});

test('a process that shuts down fails its videos at once', async () => {
  ai.generateVideo.mockImplementation(waitForever);
  const otherServer = await startTestServer({ parts: { ai, db: server.db, blobs: server.context.blobs } });
  const relocatedAnn = await restartTestMember(otherServer, ann, { network: createNodeNetwork(otherServer.url) });
  await relocatedAnn.sync.waitUntilSynced();
  const id = await startVideo(relocatedAnn, [photo]);

  await otherServer.close();

  expect(await waitForVideo(ben, id)).toMatchObject({ generationStatus: 'failed' });
});

test('a video that is deleted while it renders leaves no file', async () => {
  const deleteBlob = vi.spyOn(server.context.blobs, 'deleteBlob');
  const completeRender = deferNextRender();
  const id = await startVideo(ann, [photo]);
  await ann.sync.execute(deleteVaultItems, { ids: [id] });
  await ann.sync.waitUntilSynced();

  completeRender();
  await expect.poll(() => deleteBlob).toHaveResolved();

  expect(await readStoredFiles(server, id)).toEqual([]);
});

test('while two videos render, a third is refused and other requests are answered', async () => {
  ai.generateVideo.mockImplementation(waitForever);
  await startVideo(ann, [photo]);
  await startVideo(ann, [photo]);

  await expect(startVideo(ann, [photo])).rejects.toMatchObject({ reason: 'busy' });
  await expect(sendMessage(ben, 'Hello')).resolves.toMatchObject({ text: 'You said: Hello' });
});
