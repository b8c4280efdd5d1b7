import { forums } from '../../sync/system-tables';
import * as z from '../../zod';
import { inviteCodeSchema } from './invite-code';

const VALID_DAYS_MESSAGE = 'Choose 1 to 30 days.';
const MAX_USES_MESSAGE = 'Choose 1 to 20 people.';

export const createForumFormSchema = forums.args.pick({ name: true, timeZone: true });
export const joinForumFormSchema = z.object({ code: inviteCodeSchema });

export const inviteFormSchema = z.object({
  validDays: z.int(VALID_DAYS_MESSAGE).min(1, VALID_DAYS_MESSAGE).max(30, VALID_DAYS_MESSAGE).default(7),
  maxUses: z.int(MAX_USES_MESSAGE).min(1, MAX_USES_MESSAGE).max(20, MAX_USES_MESSAGE).default(1),
});

export type CreateForumForm = z.input<typeof createForumFormSchema>;
export type JoinForumForm = z.input<typeof joinForumFormSchema>;
export type InviteForm = z.input<typeof inviteFormSchema>;
