import { isIPv6 } from 'node:net';
import path from 'node:path';
import { isLoopback } from '@eqi/core/addresses';
import { z } from 'zod';

const PORT_RULE = 'must be a number from 0 to 65535';
const ISSUER_RULE = 'must be an HTTPS address such as https://login.example.com';

const SET_TOGETHER = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'],
];

const settingsSchema = z
  .object({
    PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65535, PORT_RULE).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must be an address such as https://inspect.example.com' })
      .optional(),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://, or be left out to use SQLite')
      .optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (value) => !/^(true|false|\d+)$/i.test(value),
        'must list the addresses of your proxies, such as 127.0.0.1 or 10.0.0.0/8',
      )
      .optional(),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        error: 'must be an address such as smtps://user:password@mail.example.com',
      })
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email such as inspections@example.com').optional(),
    OIDC_ISSUER: z
      .url({ protocol: /^https?$/, error: ISSUER_RULE, abort: true })
      .refine((url) => /^https:/i.test(url) || isLoopback(url), ISSUER_RULE)
      .optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
  })
  .superRefine((settings, context) => {
    for (const names of SET_TOGETHER) {
      const given = names.find((name) => settings[name]);
      for (const name of names.filter((each) => given && !settings[each])) {
        context.addIssue({ code: 'custom', path: [name], message: `must be set along with ${given}` });
      }
    }
  });

/** The address at which a browser on this computer reaches the server. */
export function localUrl(host, port) {
  if (['0.0.0.0', '::', '127.0.0.1'].includes(host)) return `http://localhost:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

/** The settings in the environment. An empty variable counts as unset. */
export function readConfig(env) {
  const given = Object.keys(settingsSchema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}.`).join('\n'));
  const dataDir = path.resolve(settings.DATA_DIR);
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: settings.PUBLIC_URL?.replace(/\/+$/, '') ?? localUrl(settings.HOST, settings.PORT),
    dataDir,
    photoDir: path.join(dataDir, 'photos'),
    databaseFile: path.join(dataDir, 'eqi.sqlite'),
    databaseUrl: settings.DATABASE_URL ?? null,
    trustProxy: settings.TRUST_PROXY ?? false,
    mail: settings.SMTP_URL ? { url: settings.SMTP_URL, from: settings.MAIL_FROM } : null,
    sso: settings.OIDC_ISSUER
      ? {
          issuer: settings.OIDC_ISSUER,
          clientId: settings.OIDC_CLIENT_ID,
          clientSecret: settings.OIDC_CLIENT_SECRET,
        }
      : null,
    // One of the scrypt costs that OWASP lists, and the least whose memory goes back to the system after
    // each use: malloc keeps a block of under 32 MB, once for each thread.
    passwordCost: { N: 2 ** 15, r: 8, p: 3 },
  };
}
