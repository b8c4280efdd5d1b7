import { idSchema } from '../../sync/column-types';
import { defineTable, type Row } from '../../sync/table';
import * as z from '../../zod';
import { monthSchema } from '../updates/tables';

/** A kind of email without a row is enabled. */
export const emailPreferences = defineTable('email_preferences', {
  audience: ({ memberId }) => [memberId],
  loading: 'lazy',
  naturalKey: ['memberId', 'kind'],
  columns: { memberId: idSchema, kind: z.enum(['unread', 'meetings']), isEnabled: z.boolean() },
});

/** Tells the server which of a month's shared updates need no email. */
export const updateReadMarkers = defineTable('update_read_markers', {
  audience: ({ memberId }) => [memberId],
  loading: 'lazy',
  naturalKey: ['memberId', 'month'],
  columns: { memberId: idSchema, month: monthSchema, lastReadSequence: z.int().min(0) },
});

export type EmailKind = Row<typeof emailPreferences>['kind'];
