import type { WindState } from '../index';
import type { Profile } from './profile';

/** Null when signed out, and undefined until the keychain has been read. */
export const selectSessionToken = (
  state: WindState
): string | null | undefined => state.session.token;

export const selectSessionRefused = (state: WindState): boolean =>
  state.session.refused;

export const selectSyncFailed = (state: WindState): boolean =>
  state.session.syncFailed;

export const selectProfile = (state: WindState): Profile =>
  state.account.profile;

export const selectUser = (state: WindState): Profile['user'] =>
  selectProfile(state).user;

export const selectHasUnsent = ({ account }: WindState): boolean =>
  account.profile.homeState === 'unsent' || account.gear.unsent.length > 0;
