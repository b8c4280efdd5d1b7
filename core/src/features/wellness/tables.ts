import { dateSchema, idSchema } from '../../sync/column-types';
import { defineSealed } from '../../sync/sealed';
import { defineTable } from '../../sync/table';
import * as z from '../../zod';
import { mapDimensions, MAX_SCORE, MIN_SCORE, scoresSchema } from './scores';

export const MAX_NOTE_LENGTH = 500;

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export const averagesSchema = z.object(mapDimensions(() => z.number().min(MIN_SCORE).max(MAX_SCORE)));

const entrySchema = z.object({
  scores: scoresSchema,
  note: noteSchema,
  /** One space per single-digit score, so that the ciphertext's length does not reveal how many scores are 10. */
  padding: z.string(),
});

/** A member's own history. */
export const checkIns = defineTable('check_ins', {
  audience: (row) => [row.memberId],
  loading: 'paged',
  backfillFirst: true,
  naturalKey: ['memberId', 'date'],
  columns: {
    memberId: idSchema,
    date: dateSchema,
    entry: defineSealed(entrySchema, { key: 'account', maxBytes: 4096, getTexts: ({ note }) => [note] }),
  },
});

/** The scores of days that have not closed, encrypted under the server's secret. */
export const openScores = defineTable('wellness_open_scores', {
  audience: 'server',
  naturalKey: ['memberId', 'date'],
  columns: { memberId: idSchema, date: dateSchema, encryptedScores: z.string() },
});

/** Served only by the trends route: the arrival of a synced row would reveal when a figure changed. */
export const groupFigures = defineTable('wellness_group_figures', {
  audience: 'server',
  naturalKey: ['date'],
  columns: {
    date: dateSchema,
    averages: averagesSchema,
    /** Everyone included in any figure for `date`. `null` once the day has closed. */
    countedMemberIds: z.array(idSchema).nullable(),
  },
});
