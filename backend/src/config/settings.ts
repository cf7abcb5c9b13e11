import { resolve } from 'node:path';
import { emailSchema } from '@multistop/core/model';
import { z } from 'zod';
import { OperatorError } from './operatorError';

/** `local` and `stand-in` have the simulated store and may print sign-in codes. */
export type Mode = 'local' | 'stand-in' | 'production';

const listOf = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const urlOf = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}` }).optional();

const addressOrRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be addresses or ranges, such as 127.0.0.1 or 10.0.0.0/8',
);

const environmentSchema = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((path) => resolve(path)),
  WEB_DIR: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  DATABASE_URL: urlOf(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  SMTP_URL: urlOf(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.string().default('Multistop <no-reply@localhost>'),
  JWT_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  TRUSTED_PROXIES: listOf(addressOrRange),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  SUPPORT_AGENTS: listOf(emailSchema),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_EMAIL: emailSchema.optional(),
});

export type Settings = z.infer<typeof environmentSchema> & { mode: Mode };

const NEEDED_IN_PRODUCTION = ['DATABASE_URL', 'SMTP_URL', 'JWT_SECRET'] as const;

/** Reads the environment, naming everything that is wrong with it at once. */
export function readSettings(mode: Mode, environment: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  const parsed = environmentSchema.safeParse(given);
  const missing = mode === 'production' ? NEEDED_IN_PRODUCTION.filter((name) => !given[name]) : [];
  const problems = [
    ...missing.map((name) => `${name} is not set, and production needs it.`),
    ...(parsed.error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`),
  ];
  if (!parsed.success || problems.length > 0) throw new OperatorError(problems.join('\n'));
  return { ...parsed.data, mode };
}
