import { z } from 'zod';
import { accountSettingsSchema } from './accounts/options';
import { omitEmptyVariables } from './environment';
import { ingestSettingsSchema } from './ingest/options';
import { planSettingsSchema } from './plans/options';

const MIN_SECRET_LENGTH = 32;

/** Passkeys work only on https origins and on localhost. */
const publicUrlSchema = z
  .string()
  .regex(
    /^(https:\/\/[^/?#]+|http:\/\/localhost(:\d+)?)\/?$/i,
    'Expected an https origin without a path',
  )
  .pipe(z.url())
  .transform((url) => new URL(url).origin);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: z.string().regex(/^smtps?:\/\//, 'Expected an smtp:// or smtps:// URL'),
  MAIL_FROM: z.string().includes('@', 'Expected an e-mail address'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LISTEN_HOST: z.string().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  ADMIN_SECRET: z.string().min(MIN_SECRET_LENGTH).regex(/^\S+$/, 'Expected no spaces').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  ...accountSettingsSchema.shape,
  ...planSettingsSchema.shape,
  ...ingestSettingsSchema.shape,
});

export type Settings = z.output<typeof settingsSchema>;

/** Throws one error that names every invalid variable. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(omitEmptyVariables(environment), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (result.success) return result.data;
  const causes = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid settings:', ...causes].join('\n'));
}
