import { EMAIL_CODE_LENGTH } from '@forum/core/features/accounts/forms';
import type { Mail, Mailer } from '@forum/server/mail/mailer';

const CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

/** A mailer that sends nothing and keeps every message. */
export interface MemoryMailbox extends Mailer {
  /** Oldest first. */
  mails: readonly Mail[];
  /** Returns the one-time code in the latest mail to `email`. Throws if it has none. */
  getLatestCode: (email: string) => string;
}

export function createMemoryMailbox(): MemoryMailbox {
  const mails: Mail[] = [];
  return {
    mails,
    sendMail(mail) {
      mails.push(mail);
      return Promise.resolve();
    },
    getLatestCode(email) {
      const code = mails.findLast(({ to }) => to === email)?.text.match(CODE_PATTERN)?.[0];
      if (code === undefined) throw new Error(`The latest mail to ${email} is missing or contains no code`);
      return code;
    },
  };
}
