import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export const readSecret = async (service: string): Promise<string | null> => {
  const held = await getGenericPassword({ service });
  return held ? held.password : null;
};

/** Null removes the secret. It is never copied to a backup or to another device. */
export const keepSecret = async (
  service: string,
  secret: string | null
): Promise<void> => {
  await (secret === null
    ? resetGenericPassword({ service })
    : setGenericPassword(service, secret, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }));
};
