import { isDayClosed } from '@forum/core/features/wellness/days';
import { sql } from 'kysely';
import type { ServerContext } from '../../server-context';
import { updateFigures } from './update-figures';

/** Stores the final figure of every day that is due, and erases its scores. */
export async function closeWellnessDays(context: ServerContext): Promise<void> {
  const { db, clock, logger } = context;
  const { rows } = await sql<{ forumId: string; timeZone: string; oldestDate: string }>`
    select forum_id, time_zone, min(date) as oldest_date
    from wellness_open_scores join forums using (forum_id)
    group by forum_id, time_zone`.execute(db.kysely);

  for (const { forumId, timeZone, oldestDate } of rows) {
    if (!isDayClosed(oldestDate, clock.now(), timeZone)) continue;
    // A failure in one forum must not leave the scores of the others readable.
    await updateFigures(context, forumId, []).catch((error: unknown) =>
      logger.error({ err: error, forumId }, 'Closing wellness days failed'),
    );
  }
}
