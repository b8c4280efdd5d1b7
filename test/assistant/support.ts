import { setTimeout as sleep } from 'node:timers/promises';
import { sendAssistantMessage } from '@forum/core/features/assistant/conversation';
import { generateVideo } from '@forum/core/features/assistant/generate-video';
import { organizeUpdate } from '@forum/core/features/assistant/organize-update';
import { mediaItems } from '@forum/core/features/media/tables';
import { EMPTY_DRAFT } from '@forum/core/features/updates/draft-fields';
import { vi } from 'vitest';
import type { TestMember } from '../support/forum';
import { addTestVaultItem, createTestPhoto, readSampleFile } from '../support/media';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff, 0xe0);

/** Returns `text` behind a JPEG signature. It passes format detection, and cannot be decoded. */
export function createFakeJpeg(text = 'photo') {
  return Buffer.concat([JPEG_SIGNATURE, Buffer.from(text)]);
}

export function addPhoto(member: TestMember, text?: string, albumId?: string) {
  return addTestVaultItem(member, createTestPhoto(createFakeJpeg(text)), albumId);
}

/** Returns a valid result whose file also contains `trailerText`. */
export async function createVideoResult(trailerText = '') {
  const mp4 = Buffer.concat([await readSampleFile('located.mp4'), Buffer.from(trailerText)]);
  return { mp4, poster: createFakeJpeg(trailerText), width: 640, height: 360, durationMs: 6000 };
}

/** A provider that records its calls, and repeats its input in each result. */
export function createRecordingProvider() {
  return {
    organizeUpdate: vi.fn(async (texts) => texts),
    replyToMessage: vi.fn(async ({ message }) => ({ text: `You said: ${message}`, proposal: null })),
    transcribeAudio: vi.fn(),
    generateVideo: vi.fn(({ prompt }) => createVideoResult(prompt)),
  };
}

export function waitForever() {
  return new Promise(() => undefined);
}

export function sendMessage({ client }: TestMember, message: string) {
  return sendAssistantMessage(client.session, message, { timeZone: 'UTC', authorizeAiRequest: async () => true });
}

export function organizeDraft({ client }: TestMember, values = { 'business.peak': 'a good month' }) {
  return organizeUpdate(client.session, { ...EMPTY_DRAFT, ...values });
}

export async function skipDownscaling(jpeg) {
  return jpeg;
}

export function startVideo({ client }: TestMember, sources, prompt = '') {
  return generateVideo(client.session, { sources, prompt, downscalePhoto: skipDownscaling });
}

/** Returns the video's row once it is ready or failed on the member's device. */
export async function waitForVideo({ sync }: TestMember, id: string) {
  // The benchmark runs this outside Vitest, where `vi.waitUntil` throws.
  const signal = AbortSignal.timeout(50_000);
  for (;;) {
    const video = await sync.getRow(mediaItems, id);
    if (video && video.generationStatus !== 'pending') return video;
    await sleep(50, undefined, { signal });
  }
}
