import {z} from 'zod';

const count = z.coerce.number().int().min(0);

export function commaList(entry: z.ZodType<string, string>) {
  return z
    .string()
    .transform(list => list.split(',').map(one => one.trim()))
    .pipe(z.array(entry));
}

const proxySchema = z.union(
  [
    z.enum(['loopback', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'Give addresses, subnets, "loopback" or "uniquelocal".',
);

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'It begins with postgresql://.'),
});

/** What the server needs whichever adapters it is handed. */
export const settingsSchema = databaseSettingsSchema.extend({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535).default(3000),
  PHOTO_DIR: z.string(),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  APPLE_TEAM_ID: z.string(),
  APP_BUNDLE_ID: z.string(),
  TRUSTED_PROXIES: commaList(proxySchema).default(['loopback']),
  REQUESTS_PER_MINUTE: count.min(1).default(1200),
  SIGN_INS_PER_MINUTE: count.min(1).default(120),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/** A reason not to start that the operator can mend. It is shown with no stack. */
export class StartupError extends Error {}

/** Names every setting that is missing or wrong. A blank one counts as missing. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = schema.safeParse(given);
  if (result.success) {
    return result.data;
  }
  const faults = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set.`;
  });
  throw new StartupError(faults.join('\n'));
}
