import { z } from 'zod';

const MEBIBYTE = 1024 * 1024;
const APP_REQUEST_TIMEOUT_MS = 15_000;

const positiveIntegerSchema = z.coerce.number().int().positive();

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const originSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine((url) => new URL(url).pathname === '/', 'expected an origin with no path')
  .transform((url) => new URL(url).origin);

function defineList(entrySchema: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(entrySchema));
}

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'expected an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'expected 32 colon-separated hexadecimal bytes');

/** Each setting is described in docs/deploying.md. */
export const settingsSchema = z
  .object({
    PUBLIC_URL: originSchema,
    GOOGLE_CLIENT_ID: z.string(),
    GOOGLE_CLIENT_SECRET: z.string(),
    SERVER_SECRET: z.string().min(32),
    DATABASE_PATH: z.string(),

    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(8787),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
      .default('info'),
    TRUSTED_PROXIES: defineList(proxySchema).default(['loopback']),
    CORS_ORIGINS: defineList(originSchema).default([]),
    EXTRA_REDIRECT_URIS: defineList(z.url()).default([]),

    APPLE_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'expected <team id>.<bundle id>')
      .optional(),
    ANDROID_PACKAGE_NAME: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: defineList(fingerprintSchema).optional(),

    SESSION_IDLE_DAYS: positiveIntegerSchema.default(90),
    GOOGLE_TIMEOUT_MS: positiveIntegerSchema.lt(APP_REQUEST_TIMEOUT_MS).default(12_000),
    REQUESTS_PER_USER_PER_MINUTE: positiveIntegerSchema.default(600),
    REQUESTS_PER_ADDRESS_PER_MINUTE: positiveIntegerSchema.default(600),
    MAX_BODY_BYTES: positiveIntegerSchema.default(64 * 1024),
    MAX_BATCH_BODY_BYTES: positiveIntegerSchema.default(16 * MEBIBYTE),
    MAX_IMAGE_BYTES: positiveIntegerSchema.default(5 * MEBIBYTE),
    MAX_JSON_DEPTH: positiveIntegerSchema.default(32),
    MAX_JSON_VALUE_COUNT: positiveIntegerSchema.default(100_000),
  })
  .refine(
    (settings) =>
      Boolean(settings.ANDROID_PACKAGE_NAME) === Boolean(settings.ANDROID_CERT_FINGERPRINTS),
    {
      path: ['ANDROID_CERT_FINGERPRINTS'],
      error: 'must be set together with ANDROID_PACKAGE_NAME',
    },
  );

export type Settings = z.infer<typeof settingsSchema>;
