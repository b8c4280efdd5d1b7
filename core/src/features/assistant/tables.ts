import { idSchema, instantSchema } from '../../sync/column-types';
import { defineSealed } from '../../sync/sealed';
import { defineTable, type Row } from '../../sync/table';
import * as z from '../../zod';
import { intentSchema } from './intent';

export const MAX_FACT_LENGTH = 500;
export const MAX_FACT_COUNT = 100;
export const MAX_VIDEO_PROMPT_LENGTH = 120;
export const MAX_VIDEO_SOURCE_COUNT = 20;

export const factSchema = z.string().trim().min(1).max(MAX_FACT_LENGTH);

export const videoPromptSchema = z
  .string()
  .trim()
  .max(MAX_VIDEO_PROMPT_LENGTH, `Use at most ${MAX_VIDEO_PROMPT_LENGTH} characters.`);

const linkSchema = z.object({
  target: z.enum(['parking-item', 'meeting', 'action-item', 'check-in', 'finance', 'memory']),
  /** The parking-lot item or the meeting to open. */
  targetId: idSchema.optional(),
  title: z.string(),
  detail: z.string().optional(),
});

const replySchema = z.object({
  text: z.string(),
  links: z.array(linkSchema).optional(),
  /** Awaits the member's confirmation. */
  proposal: intentSchema.nullish(),
});

/** One row per message to the assistant, with its reply. */
export const assistantExchanges = defineTable('assistant_exchanges', {
  audience: (row) => [row.memberId],
  loading: 'paged',
  columns: {
    memberId: idSchema,
    createdAt: instantSchema,
    content: defineSealed(z.object({ message: z.string(), reply: replySchema }), {
      key: 'account',
      maxBytes: 128 * 1024,
      getTexts: ({ message }) => [message],
    }),
  },
});

export const assistantMemories = defineTable('assistant_memories', {
  audience: (row) => [row.memberId],
  loading: 'lazy',
  columns: { memberId: idSchema, createdAt: instantSchema, fact: defineSealed(factSchema, { key: 'account' }) },
});

/** Has a row for a member who has agreed to what an AI request sends. */
export const aiConsents = defineTable('ai_consents', {
  audience: (row) => [row.memberId],
  loading: 'lazy',
  naturalKey: ['memberId'],
  columns: { memberId: idSchema },
});

/** What a retry needs, kept until the video is ready. The id is that of the video's media row. */
export const videoRequests = defineTable('video_requests', {
  audience: (row) => [row.memberId],
  loading: 'lazy',
  columns: {
    memberId: idSchema,
    sourceIds: z.array(idSchema).min(1).max(MAX_VIDEO_SOURCE_COUNT),
    prompt: defineSealed(videoPromptSchema, { key: 'account' }),
  },
});

export type AssistantLink = z.output<typeof linkSchema>;
export type AssistantReply = z.output<typeof replySchema>;
export type AssistantExchange = Row<typeof assistantExchanges>;
export type AssistantMemory = Row<typeof assistantMemories>;
