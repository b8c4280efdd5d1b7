import { expect, test } from 'vitest';
import { renderMailboxPage } from './mailbox-page';

test('escapes every field of a mail', () => {
  const html = renderMailboxPage([{ to: '<b>', subject: '<b>', text: '<b>' }]);

  expect(html.match(/&lt;b&gt;/g)).toHaveLength(3);
});

test('lists the newest mail first', () => {
  const html = renderMailboxPage(['Older', 'Newer'].map((subject) => ({ to: 'nora@example.com', subject, text: '' })));

  expect(html).toMatch(/Newer.*Older/s);
});
