import { config as loadEnvFile } from 'dotenv';
import * as z from 'zod';
import { identityProviderSchema } from './identityProviders';

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('is not JSON');
    return z.NEVER;
  }
});

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  JWT_SECRET: z.string().min(32, 'must be at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  // How many proxies stand in front, or their addresses and ranges.
  TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.string()]).default(0),
  OIDC_PROVIDERS: jsonText.pipe(z.array(identityProviderSchema)).default([]),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `  ${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(['Check these settings (see .env.example):', ...problems].join('\n'));
}

/** For entry points: reads the environment and `.env`, or ends the process saying what is wrong. */
export function loadSettings(): Settings {
  loadEnvFile({ quiet: true });
  try {
    return parseSettings(process.env);
  } catch (error) {
    process.stderr.write(`${(error as Error).message}\n`);
    process.exit(1);
  }
}
