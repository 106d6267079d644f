import { z } from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const environmentSchema = z
  .object({
    NODE_ENV: z.enum(['production', 'development', 'test']).default('production'),
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TOKEN_SECRET: z.string().min(MIN_TOKEN_SECRET_LENGTH),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    CORS_ORIGINS: z.string().default(''),
    LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXY_ADDRESSES: z.string().default(''),
  })
  .refine((variables) => !variables.TLS_CERTIFICATE_FILE === !variables.TLS_KEY_FILE, {
    message: 'TLS_CERTIFICATE_FILE and TLS_KEY_FILE must be set together',
  })
  .refine(
    (variables) =>
      variables.NODE_ENV !== 'production' ||
      variables.TLS_CERTIFICATE_FILE !== undefined ||
      splitList(variables.TLS_PROXY_ADDRESSES).length > 0,
    {
      message:
        'Production requires TLS: set TLS_CERTIFICATE_FILE and TLS_KEY_FILE, or TLS_PROXY_ADDRESSES',
    },
  );

export interface ServerConfig {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  tokenSecret: string;
  smtp: { url: string; from: string; requiresTls: boolean };
  corsOrigins: string[];
  logLevel: z.infer<typeof environmentSchema>['LOG_LEVEL'];
  /** Production always logs audit events, since a restore depends on them. */
  auditLogLevel: ServerConfig['logLevel'];
  tls: { certificateFile: string; keyFile: string } | null;
  /** Addresses or CIDR ranges of the TLS proxies whose `X-Forwarded-For` header is trusted. */
  tlsProxyAddresses: string[];
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** Throws an error that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  const { TLS_CERTIFICATE_FILE: certificateFile, TLS_KEY_FILE: keyFile } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    host: variables.HOST,
    port: variables.PORT,
    tokenSecret: variables.TOKEN_SECRET,
    smtp: {
      url: variables.SMTP_URL,
      from: variables.MAIL_FROM,
      requiresTls: variables.NODE_ENV === 'production',
    },
    corsOrigins: splitList(variables.CORS_ORIGINS),
    logLevel: variables.LOG_LEVEL,
    auditLogLevel: variables.NODE_ENV === 'production' ? 'info' : variables.LOG_LEVEL,
    tls: certificateFile && keyFile ? { certificateFile, keyFile } : null,
    tlsProxyAddresses: splitList(variables.TLS_PROXY_ADDRESSES),
  };
}
