import { expect, it } from 'vitest';
import { parseProductionSettings, parseS3Settings, parseServerSettings } from './settings';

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

it('refuses a trusted proxy that is not an address', () => {
  expect(() => parseServerSettings({ TRUSTED_PROXIES: '10.0.0.0/8, true' })).toThrow(
    'TRUSTED_PROXIES.1: must be an IP',
  );
});

it('uses no S3 store by default', () => {
  expect(parseS3Settings({ S3_ENDPOINT: '' })).toBeUndefined();
});

it.each(['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])('requires %s once a bucket is named', (name) => {
  expect(() => parseS3Settings({ S3_BUCKET: 'forum' })).toThrow(`${name}: `);
});
