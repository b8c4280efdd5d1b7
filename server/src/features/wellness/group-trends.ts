import { listDates, MAX_PERIOD_DAYS } from '@forum/core/features/wellness/days';
import { groupTrendsRoute } from '@forum/core/features/wellness/routes';
import type { Scores } from '@forum/core/features/wellness/scores';
import { defineRouteHandler } from '../../http/route-handler';
import { updateFigures } from './update-figures';

declare module '../../db/database' {
  interface Tables {
    wellnessGroupFigures: { forumId: string; date: string; averages: Scores };
  }
}

export const readGroupTrends = defineRouteHandler(groupTrendsRoute, async (context, { caller, query }) => {
  const dates = listDates(query.endDate, MAX_PERIOD_DAYS);
  // Only stored figures are returned, so the rule knows every figure that a member has seen.
  await updateFigures(context, caller.forumId, dates);
  const days = await context.db.kysely
    .selectFrom('wellnessGroupFigures')
    .select(['date', 'averages'])
    .where('forumId', '=', caller.forumId)
    .where('date', 'in', dates)
    .orderBy('date')
    .execute();
  return { days };
});
