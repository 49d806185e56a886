import { describeIssues } from '@fieldops/domain/fields';
import { orRefusal, Refusal } from '@fieldops/domain/refusals';
import envPaths from 'env-paths';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import * as z from 'zod';
import { normalPhone } from '../auth/phones';
import { Failure } from './failure';

const PORT_RULE = 'Use a port number from 0 to 65535';
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const isProxy = (address: string): boolean => proxySchema.safeParse(address.trim()).success && !/\/0\s*$/.test(address);

function hasLogin(address: string): boolean {
  const { username, password } = new URL(address);
  return username !== '' || password !== '';
}

const environmentSchema = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(envPaths('fieldops', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use an address that starts with postgres://')
    .optional(),
  ADMIN_PHONE: z.string().optional(),
  PHONE_COUNTRY: z
    .string()
    .toUpperCase()
    .refine(isSupportedCountry, 'Use a two-letter country code, like US')
    .optional(),
  CODE_WEBHOOK_URL: z
    .url({ protocol: /^https?$/, error: 'Use an http or https address', abort: true })
    .refine((address) => !hasLogin(address), 'Put the secret in the path or the query, not before an @')
    .optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list.split(',').every(isProxy),
      'Use IP addresses or ranges, separated by commas, like 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'info'], 'Use silent, error or info').default('info'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  adminPhone?: string;
  phoneCountry?: CountryCode;
  codeWebhookUrl?: string;
  trustProxy?: string;
  logLevel: string;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!parsed.success) throw new Failure(describeIssues(parsed.error));
  const { data } = parsed;
  const phoneCountry = data.PHONE_COUNTRY as CountryCode | undefined;
  const adminPhone = orRefusal(() => data.ADMIN_PHONE && normalPhone(data.ADMIN_PHONE, phoneCountry));
  if (adminPhone instanceof Refusal) throw new Failure(`ADMIN_PHONE: ${adminPhone.message}`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    adminPhone,
    phoneCountry,
    codeWebhookUrl: data.CODE_WEBHOOK_URL,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}
