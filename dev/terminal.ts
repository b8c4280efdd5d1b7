import type { Mailer } from '@forum/server/mail/mailer';
import { DEMO_ACCOUNTS, DEMO_FORUM_NAME, DEMO_PASSWORD } from './demo/members';
import { MAILBOX_PATH } from './mailbox-page';

/** Returns a mailer that prints each mail, then passes it to `mailer`. */
export function createPrintingMailer(mailer: Mailer): Mailer {
  return {
    sendMail(mail) {
      console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text.replace(/^/gm, '  | ')}\n`);
      return mailer.sendMail(mail);
    },
  };
}

export function printReadyMessage(url: string): void {
  const signIns = DEMO_ACCOUNTS.map(
    ({ email, displayName }, index) => `  ${email.padEnd(22)}${displayName}${index === 0 ? ' (Moderator)' : ''}`,
  );
  console.log(`
Private Forum is ready at ${url}

Demo sign-ins for ${DEMO_FORUM_NAME}, all with the password ${DEMO_PASSWORD}
${signIns.join('\n')}

Use a private window to sign in as a second member.
Mail, sign-in codes included, appears here and at ${url}${MAILBOX_PATH}
Press Ctrl-C to stop.
`);
}
