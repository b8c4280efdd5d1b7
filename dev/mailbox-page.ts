import type { Server } from '@forum/server/create-server';
import type { Mail } from '@forum/server/mail/mailer';
import { escape as escapeHtml } from 'es-toolkit';
import type { MemoryMailbox } from './memory-mailbox';

export const MAILBOX_PATH = '/mailbox';

function renderMail({ to, subject, text }: Mail): string {
  return `<article><h2>${escapeHtml(subject)}</h2><small>To ${escapeHtml(to)}</small><p>${escapeHtml(text)}</p></article>`;
}

export function renderMailboxPage(mails: readonly Mail[]): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Mailbox · Private Forum</title>
  <style>
    body { max-width: 40rem; margin: 2rem auto; padding: 0 1.25rem; font: 15px/1.5 system-ui; background: #f6f2e9; color: #19251f; }
    h1, h2 { margin: 0; font-family: Georgia, serif; font-weight: 400; }
    article { margin: 1rem 0; padding: 1.25rem; border: 1px solid #e0d9ca; border-radius: 16px; background: #fffdf8; }
    article p { margin-bottom: 0; white-space: pre-wrap; overflow-wrap: anywhere; }
    a { color: inherit; }
  </style>
  <h1>Mailbox</h1>
  <p>Mail since the dev server started, newest first. <a href="${MAILBOX_PATH}">Refresh</a></p>
  ${mails.length > 0 ? mails.toReversed().map(renderMail).join('') : '<article>No mail yet.</article>'}
</html>`;
}

export function registerMailboxPage({ app }: Server, mailbox: MemoryMailbox): void {
  app.get(MAILBOX_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderMailboxPage(mailbox.mails)),
  );
}
