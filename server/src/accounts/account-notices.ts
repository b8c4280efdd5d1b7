import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@forum/core/time/plain-date';
import type { Mail } from '../mail/mailer';
import { getInstant, type ServerServices } from '../server-context';
import type { User } from './users';

const DEFAULT_ADVICE =
  'If this was not you, open Private Forum and go to More, then Devices. For any device that you do not know, choose ' +
  '“This device was stolen”. If you cannot get in, tell your Moderator.';

/** Longer than an attempt takes, so that a notice in flight is not sent twice. */
const RETRY_DELAY_MS = 4 * MINUTE_MS;
const RETENTION_MS = 7 * DAY_MS;
const MAX_RETRIES_PER_RUN = 25;

interface StoredNotice {
  id: string;
  /** Under the server's secret, because the address may belong to a deleted account. */
  encryptedMail: string;
  createdAt: string;
  lastAttemptAt: string;
}

declare module '../db/database' {
  interface Tables {
    /** The notices that the mail service has not accepted yet. */
    accountNotices: StoredNotice;
  }
}

async function deliverNotice({ db, mailer }: ServerServices, id: string, mail: Mail): Promise<void> {
  await mailer.sendMail(mail);
  await db.kysely.deleteFrom('accountNotices').where('id', '=', id).execute();
}

async function resendNotice(services: ServerServices, { id, encryptedMail }: StoredNotice): Promise<void> {
  await deliverNotice(services, id, (await services.secret.decrypt(['account-notice', id], encryptedMail)) as Mail);
}

function logFailure({ logger }: ServerServices, error: unknown): void {
  logger.error({ err: error }, 'Sending an account notice failed');
}

/** Stores a mail to the account's owner and sends it in the background, so that the mail service cannot fail the action. */
export async function sendAccountNotice(
  services: ServerServices,
  { email }: Pick<User, 'email'>,
  subject: string,
  event: string,
  advice = DEFAULT_ADVICE,
): Promise<void> {
  const { db, secret, clock } = services;
  const id = randomUUID();
  const now = getInstant(clock);
  const mail: Mail = { to: email, subject, text: [event, `Time: ${new Date(now).toUTCString()}`, advice].join('\n\n') };
  const encryptedMail = await secret.encrypt(['account-notice', id], mail);
  const notice = { id, encryptedMail, createdAt: now, lastAttemptAt: now };
  await db.kysely.insertInto('accountNotices').values(notice).execute();
  deliverNotice(services, id, mail).catch((error: unknown) => logFailure(services, error));
}

export async function resendAccountNotices(services: ServerServices): Promise<void> {
  const { db, clock } = services;
  await db.kysely.deleteFrom('accountNotices').where('createdAt', '<=', getInstant(clock, -RETENTION_MS)).execute();
  const dueIds = db.kysely
    .selectFrom('accountNotices')
    .select('id')
    .where('lastAttemptAt', '<=', getInstant(clock, -RETRY_DELAY_MS))
    .orderBy('lastAttemptAt')
    .limit(MAX_RETRIES_PER_RUN);
  const notices = await db.kysely
    .updateTable('accountNotices')
    .set({ lastAttemptAt: getInstant(clock) })
    .where('id', 'in', dueIds)
    .returningAll()
    .execute();
  await Promise.all(
    notices.map((notice) => resendNotice(services, notice).catch((error: unknown) => logFailure(services, error))),
  );
}
