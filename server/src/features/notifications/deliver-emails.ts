import { DAY_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import { sql } from 'kysely';
import { getInstant, type ServerContext } from '../../server-context';
import type { Recipient } from './recipients';

const FIRST_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** Ends a run early, because each attempt on an unreachable SMTP server lasts a full timeout. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

const FOOTER = 'To stop these emails, open Private Forum and go to More, then Notifications.';

export interface Delivery {
  recipient: Recipient;
  subject: string;
  text: string;
  /** Stores whatever keeps later runs from selecting this email again. */
  recordSuccess: () => Promise<void>;
}

/**
 * Returns false if another run has claimed `recipient` since it was read. The backoff starts before the attempt, so it
 * also excludes other runs during the attempt and covers a crash.
 */
async function claimRecipient({ db, clock }: ServerContext, recipient: Recipient): Promise<boolean> {
  const { forumId, memberId, revision, attemptCount } = recipient;
  const retryAt = getInstant(clock, Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, DAY_MS));
  const { numAffectedRows } = await sql`
    update email_states set revision = revision + 1, attempt_count = attempt_count + 1, retry_at = ${retryAt}
    where forum_id = ${forumId} and member_id = ${memberId} and revision = ${revision}`.execute(db.kysely);
  return numAffectedRows === 1n;
}

async function deliverEmail(context: ServerContext, delivery: Delivery): Promise<void> {
  const { recipient, subject, text } = delivery;
  if (!(await claimRecipient(context, recipient))) return;
  await context.mailer.sendMail({ to: recipient.email, subject, text: `${text}\n\n${FOOTER}` });
  await delivery.recordSuccess();
  await sql`
    update email_states set attempt_count = 0, retry_at = null
    where forum_id = ${recipient.forumId} and member_id = ${recipient.memberId}`.execute(context.db.kysely);
}

/** Sends at most one email per recipient. An unsent one is not recorded, so a later run selects it again. */
export async function deliverEmails(context: ServerContext, deliveries: readonly Delivery[]): Promise<void> {
  // Addresses that keep failing go last, where they cannot end the run for the others.
  const orderedDeliveries = deliveries.toSorted(
    (first, second) => first.recipient.attemptCount - second.recipient.attemptCount,
  );
  let consecutiveFailureCount = 0;
  for (const delivery of orderedDeliveries) {
    try {
      await deliverEmail(context, delivery);
      consecutiveFailureCount = 0;
    } catch (error) {
      context.logger.error({ err: error }, 'Sending a notification email failed');
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return;
    }
  }
}
