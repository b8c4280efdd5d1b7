import { loadAiProvider } from '@forum/server/ai/load-provider';
import { afterAll, expect, test } from 'vitest';
import { startMockModelServer } from './mock-model-server';

const MODULE_PATH = 'integrations/self-hosted-ai/provider.ts';
const REQUEST = { message: 'Hello', facts: ['I sail'] };

const model = await startMockModelServer();
afterAll(() => model.close());
const provider = await loadAiProvider(MODULE_PATH, { ...model.environment, AI_API_KEY: 'test-key' });

test.each([undefined, '', 'localhost:8080'])('is not created with AI_BASE_URL=%j', async (baseUrl) => {
  await expect(loadAiProvider(MODULE_PATH, { AI_MODEL: 'test-model', AI_BASE_URL: baseUrl })).rejects.toThrow(
    'AI_BASE_URL',
  );
});

test.each(['integrations/missing.ts', 'integrations/self-hosted-ai/prompts.ts'])(
  'AI_PROVIDER=%s is refused',
  async (modulePath) => {
    await expect(loadAiProvider(modulePath, model.environment)).rejects.toThrow('AI_PROVIDER must');
  },
);

test('posts JSON with the API key to the chat endpoint', async () => {
  model.setCompletion({ text: 'Hi', proposal: null });
  await provider.replyToMessage(REQUEST);

  expect(model.requests.at(-1)).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key', 'content-type': 'application/json' },
  });
});

test('sends the facts before the message', async () => {
  model.setCompletion({ text: 'Hi', proposal: null });
  await provider.replyToMessage(REQUEST);

  expect(JSON.parse(model.requests.at(-1).body).messages).toEqual([
    { role: 'system', content: expect.stringContaining('["I sail"]') },
    { role: 'user', content: 'Hello' },
  ]);
});

test('constrains an organized update to the fields that were sent', async () => {
  model.setCompletion({ topic: 'Succession.' });
  await provider.organizeUpdate({ topic: 'succession' });

  expect(JSON.parse(model.requests.at(-1).body).response_format).toMatchObject({
    type: 'json_schema',
    json_schema: { schema: { required: ['topic'], additionalProperties: false } },
  });
});

test('rejects a completion that does not match the schema', async () => {
  model.setCompletion({ text: 'Done', proposal: { type: 'remove-member' } });

  await expect(provider.replyToMessage(REQUEST)).rejects.toThrow();
});

test('rejects an error status', async () => {
  model.setResponse(503, {});

  await expect(provider.replyToMessage(REQUEST)).rejects.toThrow('status 503');
});

test('does not follow a redirect', async () => {
  model.setResponse(307, {}, { location: '/elsewhere' });

  await expect(provider.replyToMessage(REQUEST)).rejects.toThrow();
  expect(model.requests.map(({ url }) => url)).not.toContain('/elsewhere');
});

test('transcribes audio at the transcription endpoint', async () => {
  model.setResponse(200, { text: 'Start check-in' });

  expect(await provider.transcribeAudio(new File(['audio'], 'speech.wav'))).toBe('Start check-in');
  expect(model.requests.at(-1).url).toBe('/v1/audio/transcriptions');
});
