import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import { SECOND } from '@livewind/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import {
  type AccountServer,
  startAccountServer,
} from '../doubles/accountServer';
import { KASTRUP } from '../doubles/coast';
import { openApp } from '../doubles/openApp';
import { pass, resetPhone } from '../doubles/phone';

jest.mock('react-native-config', () => ({
  GOOGLE_WEB_CLIENT_ID: 'web-client',
  GOOGLE_IOS_CLIENT_ID: 'ios-client',
  APPLE_SERVICES_ID: 'services-id',
  APPLE_REDIRECT_URL: 'https://wind.example/sign-in',
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
    Error: { CANCELED: '1001' },
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: { ALL: 'ALL' },
    Scope: { EMAIL: 'EMAIL' },
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));

const isIos = Platform.OS === 'ios';
const apple = (
  isIos ? appleAuth.performRequest : appleAuthAndroid.signIn
) as jest.Mock;
const google = GoogleOneTapSignIn.presentExplicitSignIn as jest.Mock;

const press = async (name: string) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(SECOND);
};

let server: AccountServer;
const openSignInToPin = async () => {
  await openApp();
  fireEvent.press(screen.getByTestId('tracked-pill'));
  await pass(SECOND);
  await press('Pin as home');
};
beforeEach(async () => {
  await resetPhone();
  server = startAccountServer();
});

it("takes a cancel at Apple calmly, then sends Apple's token, nonce and code, and finishes the pin", async () => {
  await openSignInToPin();
  apple.mockRejectedValueOnce(
    isIos ? { code: '1001' } : new Error('E_SIGNIN_CANCELLED_ERROR')
  );
  await press('Sign in with Apple');
  expect(screen.queryByRole('alert')).toBeNull();

  apple.mockResolvedValueOnce(
    isIos
      ? { identityToken: 'rider', authorizationCode: 'code' }
      : { id_token: 'rider', code: 'code' }
  );
  await press('Sign in with Apple');

  const asked = isIos ? apple : jest.mocked(appleAuthAndroid.configure);
  expect(server.proofs).toEqual([
    {
      provider: 'apple',
      identityToken: 'rider',
      authorizationCode: 'code',
      nonce: asked.mock.lastCall[0].nonce,
      redirectUri: isIos ? undefined : 'https://wind.example/sign-in',
    },
  ]);
  expect(server.accounts.get('rider')?.homeStationId).toBe(KASTRUP.id);
  expect(screen.getByRole('button', { name: 'Unpin home' })).toBeTruthy();
});

it("tells a cancel at Google from a failure, and has Google's library forget the rider", async () => {
  await openSignInToPin();
  google.mockResolvedValueOnce({ type: 'cancelled', data: null });
  await press('Sign in with Google');
  expect(screen.queryByRole('alert')).toBeNull();

  google.mockRejectedValueOnce(new Error('DEVELOPER_ERROR'));
  await press('Sign in with Google');
  expect(screen.getByRole('alert')).toHaveTextContent(/did not finish/);

  google.mockResolvedValueOnce({ type: 'success', data: { idToken: 'rider' } });
  await press('Sign in with Google');
  const { nonce } = jest.mocked(GoogleOneTapSignIn.configure).mock.calls[2][0];
  expect(server.proofs).toEqual([
    { provider: 'google', identityToken: 'rider', nonce },
  ]);
  expect(GoogleOneTapSignIn.signOut).toHaveBeenCalledTimes(1);
});
