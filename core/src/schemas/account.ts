import { z } from 'zod';

import { instantSchema } from './wind';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

export const userSchema = z.object({
  id: z.string(),
  provider: z.enum(PROVIDERS),
  email: z.string().nullable().describe('Null when the provider gave none'),
  createdAt: instantSchema,
  homeStationId: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionRequestSchema = z.object({
  provider: z.enum(PROVIDERS),
  identityToken: z.string().min(1),
  nonce: z
    .string()
    .nullish()
    .describe('Needed when the token holds one, or its SHA-256'),
  authorizationCode: z
    .string()
    .nullish()
    .describe("Apple's, so that deleting the account can revoke the sign-in"),
  redirectUri: z
    .string()
    .nullish()
    .describe("The return address of Apple's web flow, if that was used"),
});
export type SessionRequest = z.infer<typeof sessionRequestSchema>;

export const sessionAnswerSchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SessionAnswer = z.infer<typeof sessionAnswerSchema>;

const providerSetupSchema = z
  .object({ webClientId: z.string() })
  .nullable()
  .describe('Null when the provider is off');

export const providersAnswerSchema = z.object({
  apple: providerSetupSchema,
  google: providerSetupSchema,
  demo: z
    .literal(true)
    .optional()
    .describe('Present when made-up providers stand in for the real ones'),
});
export type ProvidersAnswer = z.infer<typeof providersAnswerSchema>;

export const homeRequestSchema = z.object({
  stationId: z.string().nullable().describe('Null clears the home spot'),
});
