import { createOrganizedTextsSchema, providerReplySchema } from '@forum/core/features/assistant/ai-schemas';
import type { AiProvider } from '@forum/server/ai/ai-provider';
import { parseEnvironment, type Environment } from '@forum/server/settings';
import { z } from 'zod';
import { renderSlideshow } from '../slideshow/render-slideshow';
import { createFfmpegEncoder } from './ffmpeg-encoder';
import { createModelClient } from './model-client';
import { buildAssistantPrompt, ORGANIZE_PROMPT } from './prompts';

const settingsSchema = z.object({
  AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be the http:// or https:// URL of your model server' }),
  AI_MODEL: z.string('is required'),
  AI_API_KEY: z.string().optional(),
  FFMPEG_PATH: z.string().default('ffmpeg'),
});

/** Uses the operator's own OpenAI-compatible server and ffmpeg. Throws `SettingsError` without `AI_BASE_URL`. */
export function createAiProvider(environment: Environment): AiProvider {
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY, FFMPEG_PATH } = parseEnvironment(settingsSchema, environment);
  const client = createModelClient({ baseUrl: AI_BASE_URL, model: AI_MODEL, apiKey: AI_API_KEY });
  return {
    organizeUpdate: (texts, signal) =>
      client.requestCompletion(
        {
          systemPrompt: ORGANIZE_PROMPT,
          userMessage: JSON.stringify(texts),
          resultSchema: createOrganizedTextsSchema(texts),
        },
        signal,
      ),
    replyToMessage: ({ message, facts }, signal) =>
      client.requestCompletion(
        { systemPrompt: buildAssistantPrompt(facts), userMessage: message, resultSchema: providerReplySchema },
        signal,
      ),
    transcribeAudio: client.requestTranscription,
    generateVideo: (request, signal) => renderSlideshow(request, createFfmpegEncoder(FFMPEG_PATH), signal),
  };
}
