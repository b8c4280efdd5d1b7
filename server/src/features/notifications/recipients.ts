import type { EmailKind } from '@forum/core/features/notifications/tables';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database';

export interface Recipient {
  forumId: string;
  memberId: string;
  email: string;
  isEnabled: boolean;
  /** Incremented by each delivery attempt. */
  revision: number;
  /** The attempts since the last successful delivery. */
  attemptCount: number;
}

/** Gives each new member a state, in which everything from before they joined counts as checked. */
export async function insertMissingStates(db: Database): Promise<void> {
  await sql`
    insert into email_states (forum_id, member_id, checked_sequence)
    select forum_id, id, sequence from members
    where not exists (select from email_states where forum_id = members.forum_id and member_id = members.id)
    on conflict do nothing`.execute(db.kysely);
}

/** Returns a subquery of the active members who have no delivery in progress or in backoff. */
export function selectRecipients(kind: EmailKind, now: string): RawBuilder<Recipient> {
  return sql`(
    select state.*, users.email, coalesce(preference.is_enabled, true) as is_enabled
    from email_states state
    join members on members.forum_id = state.forum_id and members.id = state.member_id and members.active
    join users on users.id = members.user_id
    left join email_preferences preference
      on preference.forum_id = state.forum_id and preference.member_id = state.member_id and preference.kind = ${kind}
    where state.retry_at is null or state.retry_at <= ${now})`;
}
