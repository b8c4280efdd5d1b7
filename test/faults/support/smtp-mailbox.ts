import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { createMemoryMailbox } from '../../../dev/memory-mailbox';

/** Starts an SMTP server on loopback that keeps the body of each message. */
export async function startSmtpMailbox() {
  const mailbox = createMemoryMailbox();

  async function storeMessage(stream, recipient) {
    const message = await text(stream);
    await mailbox.sendMail({ to: recipient, subject: '', text: message.slice(message.indexOf('\r\n\r\n')) });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    // The stream fails when a test kills the sender in the middle of a message.
    onData: (stream, { envelope }, done) => storeMessage(stream, envelope.rcptTo[0].address).then(() => done(), done),
  });
  smtpServer.on('error', () => undefined);
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  return {
    port: smtpServer.server.address().port,
    getLatestCode: mailbox.getLatestCode,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
