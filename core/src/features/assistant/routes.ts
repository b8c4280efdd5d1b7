import { defineRoute } from '../../http/route';
import { encodedKeySchema } from '../../keys/encoding';
import { idSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { BYTES_PER_MEGABYTE } from '../media/limits';
import { AI_FAILURE_REASONS, type AiFailureReason } from './ai-error';
import { providerReplySchema, replyRequestSchema, updateTextsSchema } from './ai-schemas';
import { MAX_VIDEO_SOURCE_COUNT, videoPromptSchema } from './tables';

export type AiOutcome<Result> = { result: Result } | { failure: AiFailureReason };

function createOutcomeSchema<Result>(resultSchema: z.ZodType<Result>): z.ZodType<AiOutcome<Result>> {
  return z.union([z.object({ result: resultSchema }), z.object({ failure: z.enum(AI_FAILURE_REASONS) })]);
}

/** The bytes FF D8 FF in base64url. */
const ENCODED_JPEG_SIGNATURE = '_9j_';

export const aiStatusRoute = defineRoute({
  method: 'GET',
  path: '/api/ai/status',
  access: 'user',
  summary: 'Report whether the server has an AI provider',
  response: z.object({ isSetUp: z.boolean() }),
});

export const organizeUpdateRoute = defineRoute({
  method: 'POST',
  path: '/api/ai/organize',
  access: 'member',
  summary: 'Reword the texts of a draft update. Nothing is stored.',
  body: updateTextsSchema,
  response: createOutcomeSchema(updateTextsSchema),
  maxBodyBytes: BYTES_PER_MEGABYTE,
});

export const assistantReplyRoute = defineRoute({
  method: 'POST',
  path: '/api/ai/reply',
  access: 'member',
  summary: 'Reply to one message, given the facts in the member’s memory list. Nothing is stored.',
  body: replyRequestSchema,
  response: createOutcomeSchema(providerReplySchema),
});

export const startVideoJobRoute = defineRoute({
  method: 'POST',
  path: '/api/ai/videos/:id',
  access: 'member',
  summary: 'Start rendering a pending generated video from base64url JPEG images',
  params: z.object({ id: idSchema }),
  body: z.object({
    fileKey: encodedKeySchema,
    prompt: videoPromptSchema,
    images: z.array(z.string().startsWith(ENCODED_JPEG_SIGNATURE)).min(1).max(MAX_VIDEO_SOURCE_COUNT),
  }),
  response: createOutcomeSchema(z.literal('started')),
  maxBodyBytes: 20 * BYTES_PER_MEGABYTE,
});
