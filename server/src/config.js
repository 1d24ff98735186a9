import {resolve} from 'node:path';

import {z} from 'zod';

const DEFAULT_PORT = 3000;
const MAXIMUM_PORT = 65_535;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

function defineInteger(message, maximum = Number.MAX_SAFE_INTEGER) {
  return z
    .string()
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().max(maximum, message));
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('must be a URL such as postgres://user:password@host:5432/sokuten')
    .regex(/^postgres(ql)?:\/\//),
  EXPORT_DIRECTORY: z
    .string('must name the directory that stores received packages')
    .min(1),
  PORT: defineInteger(
    `must be an integer from 0 to ${MAXIMUM_PORT}`,
    MAXIMUM_PORT,
  ).default(DEFAULT_PORT),
  HOST: z.string('must be the address to listen on').min(1).optional(),
  TRUSTED_PROXY_COUNT: defineInteger(
    'must be the number of reverse proxies in front of the server',
  ).default(0),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

// The message omits the values, since DATABASE_URL holds a password.
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path[0]} ${issue.message}`,
    );
    throw new Error(problems.join('\n'));
  }
  return result.data;
}

/** Reads the server's settings, or throws an error that names each invalid variable. */
export function readConfig(environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    exportDirectory: resolve(variables.EXPORT_DIRECTORY),
    port: variables.PORT,
    host: variables.HOST,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
  };
}

export function readDatabaseUrl(environment) {
  const schema = environmentSchema.pick({DATABASE_URL: true});
  return parseEnvironment(schema, environment).DATABASE_URL;
}
