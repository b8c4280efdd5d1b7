import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMemoryMailbox } from '../../../dev/memory-mailbox';

/** Starts an SMTP server on loopback that keeps the body of each message. */
export async function startSmtpMailbox() {
  const mailbox = createMemoryMailbox();
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const message = await text(stream);
      const body = message.slice(message.indexOf('\r\n\r\n'));
      await mailbox.sendMail({ to: envelope.rcptTo[0].address, subject: '', text: body });
      done();
    },
  });
  smtpServer.on('error', () => undefined);
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    port: smtpServer.server.address().port,
    getLatestCode: mailbox.getLatestCode,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
