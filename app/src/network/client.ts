import { SECOND } from '@livewind/core';
import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

// The web's content policy forbids the code that zod would generate.
z.config({ jitless: true });

/** The phone's launch gives it the server's address; the watch takes that from the phone. */
export const serverClient = axios.create({
  timeout: 10 * SECOND,
});

export const signedWith = (
  token: string
): { headers: { Authorization: string } } => ({
  headers: { Authorization: `Bearer ${token}` },
});

/** Undefined when the server gave no answer. */
export const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined;

/** Every call carries the session's token from here on; null stops that. */
export const carrySession = (token: string | null): void => {
  serverClient.defaults.headers.common.Authorization =
    token === null ? undefined : signedWith(token).headers.Authorization;
};
