import { z } from 'zod';

const originListSchema = z
  .string()
  .transform((list) => list.split(',').map((origin) => origin.trim()))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)))
  .default([]);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: originListSchema,
  EOC_ALLOWED_ORIGINS: originListSchema,
  MAPBOX_ACCESS_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…)').optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  secretKey: string;
  port: number;
  /** The interface to listen on; all interfaces when undefined. */
  host: string | undefined;
  /** The server's address as clients see it, without a trailing slash. */
  publicUrl: string | undefined;
  trustedProxyCount: number;
  corsOrigins: string[];
  /** Origins that are exempt from the HTTPS and public-address rules for EOC deliveries. */
  eocAllowedOrigins: string[];
  mapboxAccessToken: string | null;
  logLevel: z.infer<typeof environmentSchema>['LOG_LEVEL'];
}

type Environment = Record<string, string | undefined>;

/** Empty variables count as unset. Error messages omit values, which may be secrets. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid environment: ${problems.join('; ')}`);
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfig(environment: Environment): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    secretKey: variables.SECRET_KEY,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: variables.PUBLIC_URL?.replace(/\/+$/, ''),
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    corsOrigins: variables.CORS_ORIGINS,
    eocAllowedOrigins: variables.EOC_ALLOWED_ORIGINS,
    mapboxAccessToken: variables.MAPBOX_ACCESS_TOKEN ?? null,
    logLevel: variables.LOG_LEVEL,
  };
}
