import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });

const commaSeparatedSchema = z.string().transform((list) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== ''),
);

const originSchema = httpUrlSchema.refine(
  (url) => new URL(url).origin === url,
  'Expected an origin with no path or trailing slash, such as https://example.com',
);

const directorySchema = z
  .string()
  .refine(
    (directory) => statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
    'Expected an existing directory',
  );

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

/** Maps a file path to its parsed contents. Parser errors are dropped, as they can quote a key. */
function createFileSchema<Parsed>(description: string, parseFile: (contents: Buffer) => Parsed) {
  return z.string().transform((filePath, context) => {
    try {
      return parseFile(readFileSync(filePath));
    } catch {
      context.addIssue(`Expected the path of a readable file containing ${description}`);
      return z.NEVER;
    }
  });
}

function validatePrivateKey(pem: string, expectedType: 'ec' | 'rsa'): string {
  const keyType = createPrivateKey(pem).asymmetricKeyType;
  if (keyType !== expectedType)
    throw new Error(`Expected key type ${expectedType}, got ${keyType}`);
  return pem;
}

function parseServiceAccount(contents: Buffer): z.infer<typeof serviceAccountSchema> {
  const serviceAccount = serviceAccountSchema.parse(JSON.parse(contents.toString()));
  validatePrivateKey(serviceAccount.private_key, 'rsa');
  return serviceAccount;
}

export const settingsSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  PACK_DIRECTORY: directorySchema,
  PACK_BASE_URL: httpUrlSchema
    .regex(/^[^?#]+$/, 'Expected a URL with no query or fragment')
    .transform((url) => url.replace(/\/$/, '')),
  TRUSTED_PROXY_COUNT: z.string().regex(/^\d+$/, 'Expected an integer >= 0').transform(Number),
  CORS_ORIGINS: commaSeparatedSchema.pipe(z.array(originSchema)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  APPLE_APP_ID: z.string().regex(/^\d+$/, "Expected the app's numeric Apple ID").transform(Number),
  APPLE_ISSUER_ID: z.guid(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: createFileSchema('an In-App Purchase key (.p8)', (contents) =>
    validatePrivateKey(contents.toString(), 'ec'),
  ),
  APPLE_ROOT_CERTIFICATE_FILES: commaSeparatedSchema.pipe(
    z
      .array(createFileSchema('a certificate', (contents) => new X509Certificate(contents).raw))
      .min(1),
  ),
  GOOGLE_SERVICE_ACCOUNT_FILE: createFileSchema('a service account key', parseServiceAccount),
});

/** Throws one error that names every invalid variable. An empty variable counts as unset. */
export function parseSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
