import { z } from 'zod';

import {
  addressSetting,
  commaList,
  decimalSetting,
  originSetting,
  p8KeySetting,
  wholeSetting,
} from './settingKinds';
import { StartError } from './startError';

const proxySchema = z
  .union(
    [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
    'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8'
  )
  .refine((range) => !range.endsWith('/0'), 'must not trust every address');

const issuedIdSchema = z
  .string()
  .regex(
    /^[\w.:-]+$/,
    'must hold ids as the provider shows them, without quotes'
  );

const APPLE_KEY = [
  'APPLE_TEAM_ID',
  'APPLE_KEY_ID',
  'APPLE_PRIVATE_KEY',
] as const;

const eachSettingSchema = z.object({
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an address, such as 0.0.0.0')
    .default('127.0.0.1'),
  PORT: wholeSetting(0, 65_535).default(8080),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  METEOFRANCE_API_KEY: z
    .string()
    .regex(/^[!-~]+$/, 'must be one word, without spaces or line breaks')
    .optional(),
  METEOFRANCE_URL: originSetting('https://public-api.meteofrance.fr'),
  DMI_URL: originSetting('https://opendataapi.dmi.dk'),
  ARSO_URL: originSetting('https://meteo.arso.gov.si'),
  DHMZ_URL: originSetting('https://vrijeme.hr'),
  OPENWINDMAP_URL: originSetting('https://api.pioupiou.fr'),
  SHORE_KM: decimalSetting(0, 20_000).default(5),
  APPLE_CLIENT_IDS: commaList(issuedIdSchema),
  GOOGLE_CLIENT_IDS: commaList(issuedIdSchema),
  APPLE_JWKS_URL: addressSetting('https://appleid.apple.com/auth/keys'),
  GOOGLE_JWKS_URL: addressSetting('https://www.googleapis.com/oauth2/v3/certs'),
  APPLE_URL: originSetting('https://appleid.apple.com'),
  APPLE_TEAM_ID: issuedIdSchema.optional(),
  APPLE_KEY_ID: issuedIdSchema.optional(),
  APPLE_PRIVATE_KEY: p8KeySetting.optional(),
  RATE_LIMIT_PER_MINUTE: wholeSetting(0, 1_000_000_000).default(1200),
  TRUST_PROXY: commaList(proxySchema),
  MAX_STREAMS: wholeSetting(0, 1_000_000).default(10_000),
});

const settingsSchema = eachSettingSchema.superRefine((settings, context) => {
  const given = APPLE_KEY.find((name) => settings[name]);
  const missing = APPLE_KEY.find((name) => !settings[name]);
  if (given && missing)
    context.addIssue({
      code: 'custom',
      path: [missing],
      message: `must be set too, since ${given} is`,
    });
});

export type Settings = z.infer<typeof settingsSchema>;

/** A blank setting counts as unset. A wrong value is never echoed, since it may be a key. */
export const readSettings = (env: NodeJS.ProcessEnv): Settings => {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(
      Object.entries(env).map(([name, text]) => [
        name,
        text?.trim() || undefined,
      ])
    )
  );
  if (data) return data;
  const [{ path, message }] = error.issues;
  throw new StartError(`The setting ${String(path[0])} ${message}.`);
};
