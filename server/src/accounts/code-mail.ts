import type { Mail } from '../mail/mailer';
import { EMAIL_CODE_LIFETIME_MINUTES, type EmailCodePurpose } from './email-codes';

const FOOTER = 'If you did not ask for this, you can ignore this email.';

function composeMail(subject: string, ...paragraphs: string[]): Omit<Mail, 'to'> {
  return { subject, text: [...paragraphs, FOOTER].join('\n\n') };
}

/** Only the mailbox's owner learns whether the address has an account. A code that cannot be used is left out. */
export function composeCodeMail(purpose: EmailCodePurpose, hasAccount: boolean, code: string): Omit<Mail, 'to'> {
  if (purpose === 'sign-up' && hasAccount) {
    return composeMail(
      'You already have a Private Forum account',
      'This address already has an account. Go back to Private Forum and sign in instead.',
    );
  }
  if (purpose !== 'sign-up' && !hasAccount) {
    return composeMail(
      'No Private Forum account uses this address',
      'Go back to Private Forum to create an account, or to sign in with another address.',
    );
  }
  return composeMail(
    'Your Private Forum code',
    `Your code is ${code}.`,
    `It works once, within ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
  );
}
