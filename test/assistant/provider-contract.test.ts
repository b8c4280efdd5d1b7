import { providerReplySchema } from '@forum/core/features/assistant/ai-schemas';
import { MAX_VIDEO_PROMPT_LENGTH } from '@forum/core/features/assistant/tables';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import which from 'which';
import { localAiProvider } from '../../dev/ai/local-provider';
import { createAiProvider } from '../../integrations/self-hosted-ai/provider';
import { drawSlides } from '../../integrations/slideshow/draw-slides';
import { startMockModelServer } from './mock-model-server';
import { createFakeJpeg } from './support';

const model = await startMockModelServer();
afterAll(() => model.close());

const { signal } = new AbortController();
const hasFfmpeg = which.sync('ffmpeg', { nothrow: true }) !== null;
const photo = await sharp({ create: { width: 300, height: 400, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

describe.each([
  { name: 'local', provider: localAiProvider, canRender: true },
  { name: 'self-hosted', provider: createAiProvider(model.environment), canRender: hasFfmpeg },
])('the $name provider', ({ provider, canRender }) => {
  test('rewords each field of an update', async () => {
    const expectedTexts = { 'business.peak': 'We closed the deal.', topic: 'Succession.' };
    model.setCompletion(expectedTexts);

    const texts = await provider.organizeUpdate(
      { 'business.peak': 'um we closed the deal', topic: 'succession' },
      signal,
    );

    expect(texts).toEqual(expectedTexts);
  });

  test('replies from the facts', async () => {
    model.setCompletion({ text: 'Her name is Ada.', proposal: null });

    const reply = await provider.replyToMessage(
      { message: 'Who is my daughter?', facts: ['My daughter is Ada'] },
      signal,
    );

    expect(providerReplySchema.parse(reply).text).toContain('Ada');
  });

  test('returns a command as a typed proposal', async () => {
    const proposal = { type: 'add-parking-item', text: 'Pricing', isUrgent: true, isImportant: false };
    model.setCompletion({ text: 'Shall I?', proposal });

    const reply = await provider.replyToMessage({ message: 'add parking lot item pricing, urgent', facts: [] }, signal);

    expect(reply.proposal).toEqual(proposal);
  });

  test.skipIf(!canRender)('renders a fast-start H.264 video of the title card and each image', async () => {
    const video = await provider.generateVideo({ prompt: 'Lake retreat', images: [photo] }, signal);
    const track = await new Input({ source: new BufferSource(video.mp4), formats: [MP4] }).getPrimaryVideoTrack();
    const mp4 = Buffer.from(video.mp4);

    expect([track.codec, track.displayWidth, track.displayHeight]).toEqual(['avc', video.width, video.height]);
    expect(video.durationMs).toBe(6000);
    expect(mp4.indexOf('moov')).toBeLessThan(mp4.indexOf('mdat'));
    expect(await sharp(video.poster).metadata()).toMatchObject({ format: 'jpeg' });
  });

  test('rejects an image that cannot be decoded', async () => {
    await expect(provider.generateVideo({ prompt: '', images: [createFakeJpeg()] }, signal)).rejects.toThrow();
  });

  test('stops rendering when the signal aborts', async () => {
    await expect(provider.generateVideo({ prompt: '', images: [photo] }, AbortSignal.abort())).rejects.toThrow();
  });
});

describe('the title card', () => {
  test.each([
    `R&D </span> "x" '; -vf %{pts}\u0000`,
    'W'.repeat(MAX_VIDEO_PROMPT_LENGTH),
    'W'.repeat(40),
    'Café 晚餐 🎉',
  ])('is drawn for %j', async (prompt) => {
    expect(await drawSlides({ prompt, images: [] })).toHaveLength(1);
  });

  test('shows markup as text', async () => {
    const [plainCard] = await drawSlides({ prompt: 'Lake', images: [] });
    const [markupCard] = await drawSlides({ prompt: '<span>Lake</span>', images: [] });

    expect(markupCard.equals(plainCard)).toBe(false);
  });
});
