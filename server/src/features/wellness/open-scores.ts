import { deleteCheckIn, recordCheckIn } from '@forum/core/features/wellness/commands';
import { isDayOpen } from '@forum/core/features/wellness/days';
import { DIMENSIONS, mapDimensions, type Scores } from '@forum/core/features/wellness/scores';
import { openScores } from '@forum/core/features/wellness/tables';
import { deleteRow, upsertRow } from '@forum/core/sync/changes';
import { deriveRowId } from '@forum/core/sync/ids';
import type { Row } from '@forum/core/sync/table';
import type { ServerServices } from '../../server-context';
import { defineCommandEffect, type CommandEffect } from '../../sync/engine-types';

/** Each score is stored as one hexadecimal digit, so every ciphertext has the same length. */
const SCORE_RADIX = 16;

function getBinding(forumId: string, { memberId, date }: { memberId: string; date: string }): string[] {
  return ['wellness-scores', forumId, memberId, date];
}

export function createOpenScoreEffects({ secret }: ServerServices): CommandEffect[] {
  return [
    defineCommandEffect(recordCheckIn, async ({ actor, forum, now }, { date, scores }) => {
      if (!isDayOpen(date, now, forum.timeZone)) return { changes: [] };
      const key = { memberId: actor.id, date };
      const digits = DIMENSIONS.map((dimension) => scores[dimension].toString(SCORE_RADIX)).join('');
      const encryptedScores = await secret.encrypt(getBinding(forum.id, key), digits);
      return { changes: [upsertRow(openScores, { ...key, encryptedScores })] };
    }),
    defineCommandEffect(deleteCheckIn, ({ actor }, { date }) => ({
      changes: [deleteRow(openScores, deriveRowId(openScores, { memberId: actor.id, date }))],
    })),
  ];
}

/** Returns the scores of one day's `rows` by member id. Rows encrypted under a previous server secret are omitted. */
export async function decryptOpenScores(
  { secret, logger }: ServerServices,
  forumId: string,
  rows: readonly Row<typeof openScores>[],
): Promise<Map<string, Scores>> {
  const scoresByMemberId = new Map<string, Scores>();
  for (const row of rows) {
    try {
      const digits = String(await secret.decrypt(getBinding(forumId, row), row.encryptedScores));
      const scores = mapDimensions((_, index) => Number.parseInt(digits.charAt(index), SCORE_RADIX));
      scoresByMemberId.set(row.memberId, scores);
    } catch (error) {
      logger.warn({ err: error, forumId }, 'Open wellness scores do not decrypt under the current SERVER_SECRET');
    }
  }
  return scoresByMemberId;
}
