import path from 'node:path';
import { z } from 'zod';

const listSchema = z.string().transform((text): string[] => text.toLowerCase().match(/[^\s,;]+/g) ?? []);
const portSchema = z.coerce.number().int().min(0).max(65_535);
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be an IP address or a CIDR range');
const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be 32 hexadecimal bytes, separated by colons');

/** The settings of `createServer`, named as in the environment. `.env.example` describes each one. */
const serverSettingsSchema = z.object({
  SERVER_SECRET: z.string('is required').min(32, 'must be at least 32 characters long'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: listSchema.pipe(z.array(proxySchema)).optional(),
  FORUM_CREATORS: listSchema.pipe(z.array(z.email('must be an email address'))).optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1_000_000).default(1),
  FORUM_QUOTA_MB: z.coerce.number().int().min(1).default(51_200),
  APP_IDENTIFIER: z.string().default('app.privateforum.companion'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[\dA-Z]{10}$/, 'must be 10 digits or capital letters')
    .optional(),
  ANDROID_CERTIFICATE_SHA256: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  AI_TIMEOUT_MS: z.coerce.number().int().min(1).max(30_000).default(30_000),
  AI_VIDEO_TIMEOUT_MS: z.coerce.number().int().min(1).max(600_000).default(600_000),
  AI_MAX_VIDEO_JOBS: z.coerce.number().int().min(1).default(2),
});

const productionSettingsSchema = serverSettingsSchema.extend({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  DATABASE_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).default(30),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  BLOB_DIRECTORY: z.string().default('.data/blobs'),
  AI_PROVIDER: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  WEB_APP_DIRECTORY: z.string().default(path.join(import.meta.dirname, '../../app/dist')),
});

const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string('is required'),
  S3_ACCESS_KEY_ID: z.string('is required'),
  S3_SECRET_ACCESS_KEY: z.string('is required'),
});

export type ServerSettings = z.output<typeof serverSettingsSchema>;
export type S3Settings = z.output<typeof s3SettingsSchema>;
export type Environment = Readonly<Record<string, string | undefined>>;

/** `message` names each invalid setting, and never its value. */
export class SettingsError extends Error {
  override name = 'SettingsError';
}

export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}

export function parseServerSettings(environment: Environment): ServerSettings {
  return parseEnvironment(serverSettingsSchema, environment);
}

export function parseProductionSettings(environment: Environment): z.output<typeof productionSettingsSchema> {
  return parseEnvironment(productionSettingsSchema, environment);
}

/** Returns `undefined` if no S3 setting is given. An incomplete set is an error, so that files never go to disk by mistake. */
export function parseS3Settings(environment: Environment): S3Settings | undefined {
  const isConfigured = Object.keys(s3SettingsSchema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(s3SettingsSchema, environment) : undefined;
}
