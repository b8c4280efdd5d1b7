import { defineRoute } from '../../http/route';
import { dateSchema } from '../../sync/column-types';
import * as z from '../../zod';
import { MAX_PERIOD_DAYS } from './days';
import { averagesSchema } from './tables';

export const groupTrendsRoute = defineRoute({
  method: 'GET',
  path: '/api/wellness/trends',
  access: 'member',
  summary: `Returns the group's daily averages for the ${MAX_PERIOD_DAYS} days up to endDate`,
  query: z.object({ endDate: dateSchema.refine((date) => date >= '1970-01-01', 'Choose a date from 1970 on.') }),
  /** Oldest first. A day with too few check-ins is omitted, exactly like a day with none. */
  response: z.object({ days: z.array(z.object({ date: dateSchema, averages: averagesSchema })) }),
});
