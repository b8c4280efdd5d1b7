import { toInstant } from '@forum/core/features/meetings/local-times';
import { formatDate } from '@forum/core/time/format';
import { addDays, DAY_MS, getPlainDate } from '@forum/core/time/plain-date';
import { sql } from 'kysely';
import { getInstant, type ServerContext } from '../../server-context';
import { deliverEmails, type Delivery } from './deliver-emails';
import { insertMissingStates, selectRecipients, type Recipient } from './recipients';

/** On the day before the meeting, in the meeting's time zone. */
const SEND_TIME = '09:00';

interface UpcomingMeeting {
  forumId: string;
  id: string;
  startsAt: string;
  timeZone: string;
}

/** A meeting stays due until it starts, so an outage delays its email and does not lose it. */
async function listDueMeetings({ db, clock }: ServerContext): Promise<UpcomingMeeting[]> {
  const now = getInstant(clock);
  const { rows } = await sql<UpcomingMeeting>`
    select forum_id, id, starts_at, time_zone from meetings
    where status = 'scheduled' and starts_at between ${now} and ${getInstant(clock, 2 * DAY_MS)}
    order by starts_at`.execute(db.kysely);
  return rows.filter(({ startsAt, timeZone }) => {
    const previousDate = addDays(getPlainDate(startsAt, timeZone), -1);
    return toInstant(previousDate, SEND_TIME, timeZone) <= now;
  });
}

/** The email names only the date, so the meetings of one date share one, and a move within the date needs none. */
async function listDeliveries({ db, clock }: ServerContext, meeting: UpcomingMeeting): Promise<Delivery[]> {
  const date = getPlainDate(meeting.startsAt, meeting.timeZone);
  const relativeDay = date === getPlainDate(clock.now(), meeting.timeZone) ? 'today' : 'tomorrow';
  const { rows: recipients } = await sql<Recipient>`
    select * from ${selectRecipients('meetings', getInstant(clock))} recipient
    where forum_id = ${meeting.forumId} and is_enabled and not exists (
      select from meeting_emails
      where forum_id = recipient.forum_id and member_id = recipient.member_id and meeting_date = ${date}
    ) and not exists (
      select from meeting_rsvps
      where forum_id = recipient.forum_id and member_id = recipient.member_id
        and meeting_id = ${meeting.id} and not is_attending
    )`.execute(db.kysely);

  return recipients.map((recipient) => ({
    recipient,
    subject: `You have a meeting ${relativeDay}`,
    text: `You have a meeting on ${formatDate(date, 'long')}. Open Private Forum for the time, place and agenda.`,
    async recordSuccess() {
      await sql`
        insert into meeting_emails (forum_id, member_id, meeting_id, meeting_date)
        values (${meeting.forumId}, ${recipient.memberId}, ${meeting.id}, ${date})
        on conflict (forum_id, member_id, meeting_id) do update set meeting_date = ${date}`.execute(db.kysely);
    },
  }));
}

export async function sendMeetingEmails(context: ServerContext): Promise<void> {
  await insertMissingStates(context.db);
  const deliveries: Delivery[] = [];
  for (const meeting of await listDueMeetings(context)) deliveries.push(...(await listDeliveries(context, meeting)));
  await deliverEmails(context, deliveries);
}
