import { dateSchema } from '../../sync/column-types';
import * as z from '../../zod';

/** Both dates are included. `null` leaves that end open. */
export interface ExportPeriod {
  startDate: string | null;
  endDate: string | null;
}

export const exportFormSchema = z
  .object({ preset: z.enum(['all', 'this-year', 'last-year', 'custom']), startDate: z.string(), endDate: z.string() })
  .superRefine((values, context) => {
    if (values.preset !== 'custom') return;
    for (const field of ['startDate', 'endDate'] as const) {
      const message = dateSchema.safeParse(values[field]).error?.issues[0]?.message;
      if (message !== undefined) context.addIssue({ code: 'custom', path: [field], message });
    }
    if (values.endDate < values.startDate) {
      context.addIssue({ code: 'custom', path: ['endDate'], message: 'This is before the first day.' });
    }
  });

export function toExportPeriod({ preset, ...dates }: z.output<typeof exportFormSchema>, today: string): ExportPeriod {
  if (preset === 'all') return { startDate: null, endDate: null };
  if (preset === 'custom') return dates;
  const year = Number(today.slice(0, 4)) - (preset === 'last-year' ? 1 : 0);
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}
