// A browser has no keychain. The page's content policy keeps strangers' scripts away from this storage.
const keyOf = (service: string): string => `secret:${service}`;

export const readSecret = async (service: string): Promise<string | null> =>
  localStorage.getItem(keyOf(service));

export const keepSecret = async (
  service: string,
  secret: string | null
): Promise<void> =>
  secret === null
    ? localStorage.removeItem(keyOf(service))
    : localStorage.setItem(keyOf(service), secret);
