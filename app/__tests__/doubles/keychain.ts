/** The device's keychain, by service. */
export const secrets = new Map<string, string>();

export const ACCESSIBLE = { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'device' };

type Options = { service: string };

export const getGenericPassword = jest.fn(
  async ({ service }: Options) =>
    secrets.has(service) && { password: secrets.get(service) }
);

export const setGenericPassword = jest.fn(
  async (_: string, password: string, { service }: Options) =>
    secrets.set(service, password)
);

export const resetGenericPassword = jest.fn(async ({ service }: Options) =>
  secrets.delete(service)
);
