import type { SessionRequest } from '@livewind/core';
import { Platform } from 'react-native';
import BuildSettings from 'react-native-config';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { newRandomId } from '../randomId';

const webClientId = BuildSettings.GOOGLE_WEB_CLIENT_ID?.trim() ?? '';
const iosClientId = BuildSettings.GOOGLE_IOS_CLIENT_ID?.trim();

export const isGoogleInBuild = Boolean(
  webClientId && (Platform.OS !== 'ios' || iosClientId)
);

/** Null when the rider cancels. */
export const askGoogle = async (): Promise<SessionRequest | null> => {
  const nonce = newRandomId();
  GoogleOneTapSignIn.configure({ webClientId, iosClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (type === 'cancelled') return null;
  if (!data) throw new Error('The device has no Google account.');
  // The app has its own session, so Google's library need not remember the rider.
  await GoogleOneTapSignIn.signOut().catch(() => {});
  return { provider: 'google', identityToken: data.idToken, nonce };
};
