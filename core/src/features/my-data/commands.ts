import { defineCommand, defineServerAction } from '../../sync/command';
import * as z from '../../zod';

export const accountDeleted = defineServerAction('account.deleted', 'left the forum and deleted their account');

/** Changes no row. The device writes the file once this event is recorded. */
export const recordDataExport = defineCommand('my_data.exported', {
  args: z.object({}),
  offline: 'reject',
  audit: { summary: 'downloaded their own data', visibility: 'actor' },
  run: () => [],
});
