import { expect, it } from 'vitest';
import { parseProductionSettings, parseServerSettings } from './settings';

it.each(['SERVER_SECRET', 'DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'])('has no default for %s', (name) => {
  expect(() => parseProductionSettings({ [name]: '' })).toThrow(`${name}: `);
});

it('refuses a short server secret', () => {
  expect(() => parseServerSettings({ SERVER_SECRET: 'short' })).toThrow(
    'SERVER_SECRET: must be at least 32 characters',
  );
});

it('listens on loopback by default', () => {
  const settings = parseProductionSettings({
    SERVER_SECRET: 'x'.repeat(32),
    DATABASE_URL: 'postgresql://localhost/forum',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'forum@example.com',
  });

  expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});
