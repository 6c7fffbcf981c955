import type { WindState } from '../index';

/** Null when signed out, and undefined until the keychain has been read. */
export const selectSessionToken = (
  state: WindState
): string | null | undefined => state.account.token;
