import * as z from '../../zod';

export const MAX_MESSAGE_LENGTH = 2000;

const intentTextSchema = z.string().trim().max(MAX_MESSAGE_LENGTH);

/** Something that the device can do for the member: a recognized command, or a provider's proposal. */
export const intentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('add-parking-item'),
    text: intentTextSchema,
    isUrgent: z.boolean(),
    isImportant: z.boolean(),
  }),
  z.object({ type: z.literal('remember'), fact: intentTextSchema }),
  z.object({ type: z.enum(['show-next-meeting', 'start-check-in', 'list-action-items', 'show-balance']) }),
]);

export type Intent = z.output<typeof intentSchema>;
export type ParkingIntent = Extract<Intent, { type: 'add-parking-item' }>;
