import * as z from '../../zod';
import { TEXT_FIELDS } from '../updates/draft-fields';
import { intentSchema, MAX_MESSAGE_LENGTH } from './intent';
import { factSchema, MAX_FACT_COUNT } from './tables';

export const MAX_ORGANIZED_TEXT_LENGTH = 10_000;
const MAX_REPLY_LENGTH = 10_000;

const updateTextSchema = z.string().trim().min(1).max(MAX_ORGANIZED_TEXT_LENGTH);

/** A draft's non-empty texts by field. Ratings and feelings are never part of it. */
export const updateTextsSchema = z.partialRecord(z.enum(TEXT_FIELDS), updateTextSchema);

export const replyRequestSchema = z.object({
  message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
  facts: z.array(factSchema).max(MAX_FACT_COUNT),
});

export const providerReplySchema = z.object({
  text: z.string().trim().min(1).max(MAX_REPLY_LENGTH),
  proposal: intentSchema.nullable(),
});

export type UpdateTexts = z.output<typeof updateTextsSchema>;
export type ReplyRequest = z.output<typeof replyRequestSchema>;
export type ProviderReply = z.output<typeof providerReplySchema>;

/** Returns a schema that requires every field of `originalTexts` and drops any other. */
export function createOrganizedTextsSchema(originalTexts: UpdateTexts): z.ZodType<UpdateTexts> {
  return z.object(Object.fromEntries(Object.keys(originalTexts).map((field) => [field, updateTextSchema])));
}
