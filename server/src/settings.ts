import { z } from 'zod';

/** The settings of `createServer`, named as in the environment. `.env.example` describes each one. */
const serverSettingsSchema = z.object({
  SERVER_SECRET: z.string('is required').min(32, 'must be at least 32 characters long'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.string().optional(),
  FORUM_CREATORS: z
    .string()
    .transform((text): string[] => text.toLowerCase().match(/[^\s,;]+/g) ?? [])
    .pipe(z.array(z.email('must be an email address')))
    .optional(),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(1_000_000).default(1),
  FORUM_QUOTA_MB: z.coerce.number().int().min(1).default(51_200),
});

const productionSettingsSchema = serverSettingsSchema.extend({
  DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('is required').includes('@', 'must contain an email address'),
  BLOB_DIRECTORY: z.string().default('.data/blobs'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
});

export type ServerSettings = z.output<typeof serverSettingsSchema>;
type Environment = Readonly<Record<string, string | undefined>>;

/** `message` names each invalid setting, and never its value. */
export class SettingsError extends Error {
  override name = 'SettingsError';
}

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}

export function parseServerSettings(environment: Environment): ServerSettings {
  return parseEnvironment(serverSettingsSchema, environment);
}

export function parseProductionSettings(environment: Environment): z.output<typeof productionSettingsSchema> {
  return parseEnvironment(productionSettingsSchema, environment);
}
