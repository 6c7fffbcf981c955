import { readSecret } from '@device/secrets';

import type { PhoneLink } from './contract';
import { BROWSER_LINK } from './watchLink.web';

export const phoneLink: PhoneLink = {
  readAll: async () => {
    const handover = await readSecret(BROWSER_LINK);
    return handover === null ? [] : [handover];
  },
  onChange: (listener) => {
    const hear = ({ key }: StorageEvent): void => {
      if (key?.endsWith(BROWSER_LINK)) listener();
    };
    window.addEventListener('storage', hear);
    return () => window.removeEventListener('storage', hear);
  },
  mayCarryToken: (server) => server === window.location.origin,
};
