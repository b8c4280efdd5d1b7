import { DAY_MS, HOUR_MS } from '@forum/core/time/plain-date';
import { sql } from 'kysely';
import { getInstant, type ServerContext } from '../../server-context';
import { deliverEmails, type Delivery } from './deliver-emails';
import { insertMissingStates, selectRecipients, type Recipient } from './recipients';

/** The age at which a message or a shared update is due to be checked. */
const UNREAD_DELAY_MS = 4 * HOUR_MS;

/** A summary of the messages and shared updates after a member's `checked_sequence`. */
interface Backlog extends Recipient {
  lastSequence: number;
  lastDueSequence: number;
  hasUnreadDueItem: boolean;
}

/** Reads only the index range after each member's `checked_sequence`, so its cost is independent of history. */
async function listBacklogs({ db, clock }: ServerContext): Promise<Backlog[]> {
  const now = getInstant(clock);
  const dueBefore = getInstant(clock, -UNREAD_DELAY_MS);
  const { rows } = await sql<Backlog>`
    select * from ${selectRecipients('unread', now)} recipient
    cross join lateral (
      select
        max(sequence) as last_sequence,
        max(sequence) filter (where is_due) as last_due_sequence,
        bool_or(is_due and is_addressed and sequence > coalesce(last_read_sequence, 0)) as has_unread_due_item
      from (
        select
          message.sequence,
          marker.last_read_sequence,
          message.sent_at <= ${dueBefore} as is_due,
          message.sender_id <> recipient.member_id
            and (message.recipient_id is null or message.recipient_id = recipient.member_id)
            and (message.expires_at is null or message.expires_at > ${now}) as is_addressed
        from messages message
        left join read_markers marker on marker.forum_id = recipient.forum_id
          and marker.member_id = recipient.member_id and marker.thread_id = message.thread_id
        where message.forum_id = recipient.forum_id and message.sequence > recipient.checked_sequence
        union all
        select
          shared.sequence,
          marker.last_read_sequence,
          shared.shared_at <= ${dueBefore},
          shared.member_id <> recipient.member_id
        from shared_updates shared
        left join update_read_markers marker on marker.forum_id = recipient.forum_id
          and marker.member_id = recipient.member_id and marker.month = shared.month
        where shared.forum_id = recipient.forum_id and shared.sequence > recipient.checked_sequence
      ) item
    ) backlog
    where backlog.last_due_sequence is not null
      and coalesce(recipient.unread_email_sent_at, '-infinity') <= ${getInstant(clock, -DAY_MS)}`.execute(db.kysely);
  return rows;
}

async function skipDueItems({ db }: ServerContext, backlog: Backlog): Promise<void> {
  await sql`
    update email_states set checked_sequence = greatest(checked_sequence, ${backlog.lastDueSequence})
    where forum_id = ${backlog.forumId} and member_id = ${backlog.memberId}`.execute(db.kysely);
}

/** The email also covers the items that were waiting but not yet due. */
async function recordEmail({ db, clock }: ServerContext, backlog: Backlog): Promise<void> {
  await sql`
    update email_states set checked_sequence = ${backlog.lastSequence}, unread_email_sent_at = ${getInstant(clock)}
    where forum_id = ${backlog.forumId} and member_id = ${backlog.memberId}`.execute(db.kysely);
}

/** Emails each member for whom something has stayed unread: at most once a day, and once per item. */
export async function sendUnreadEmails(context: ServerContext): Promise<void> {
  await insertMissingStates(context.db);
  const deliveries: Delivery[] = [];
  for (const backlog of await listBacklogs(context)) {
    if (backlog.isEnabled && backlog.hasUnreadDueItem) {
      deliveries.push({
        recipient: backlog,
        subject: 'Something is waiting for you',
        text: 'There is something new for you in Private Forum. Open the app to read it.',
        recordSuccess: () => recordEmail(context, backlog),
      });
    } else {
      await skipDueItems(context, backlog);
    }
  }
  await deliverEmails(context, deliveries);
}
