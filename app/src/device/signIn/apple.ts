import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import type { SessionRequest } from '@livewind/core';
import { Platform } from 'react-native';
import BuildSettings from 'react-native-config';

import { newRandomId } from '../randomId';

const servicesId = BuildSettings.APPLE_SERVICES_ID?.trim() ?? '';
const redirectUri = BuildSettings.APPLE_REDIRECT_URL?.trim() ?? '';

const askOnIos = async (nonce: string): Promise<SessionRequest> => {
  const { identityToken, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
    nonce,
  });
  if (!identityToken) throw new Error('Apple gave no identity token.');
  return { provider: 'apple', identityToken, nonce, authorizationCode };
};

const askOnAndroid = async (nonce: string): Promise<SessionRequest> => {
  appleAuthAndroid.configure({
    clientId: servicesId,
    redirectUri,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
    nonce,
  });
  const { id_token: identityToken, code } = await appleAuthAndroid.signIn();
  if (!identityToken) throw new Error('Apple gave no identity token.');
  return {
    provider: 'apple',
    identityToken,
    nonce,
    authorizationCode: code,
    redirectUri,
  };
};

const isIos = Platform.OS === 'ios';

export const isAppleInBuild = isIos || Boolean(servicesId && redirectUri);

/** Null when the rider cancels. */
export const askApple = (): Promise<SessionRequest | null> =>
  (isIos ? askOnIos : askOnAndroid)(newRandomId()).catch((error) => {
    const cancelled = isIos
      ? error.code === appleAuth.Error.CANCELED
      : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
    if (cancelled) return null;
    throw error;
  });
