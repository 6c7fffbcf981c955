import { shallowEqual } from 'react-redux';

import { keepSecret, readSecret } from '@device/secrets';

import type { WatchStore } from './index';
import {
  type Pairing,
  pairingRestored,
  pairingSchema,
  UNPAIRED,
} from './pairing';

const SERVICE = 'watch-pairing';

/** Reads the pairing from the keychain, and writes each change back. If either fails, the phone's stored hand-over stands in. */
export const keepPairing = async (store: WatchStore): Promise<void> => {
  let kept = await readSecret(SERVICE)
    .then((secret) => pairingSchema.parse(JSON.parse(String(secret))))
    .catch(() => UNPAIRED);
  let writes = Promise.resolve();
  store.dispatch(pairingRestored(kept));

  const save = (): void => {
    const { handover, gear } = store.getState().pairing;
    const pairing: Pairing = { handover, gear };
    if (shallowEqual(pairing, kept)) return;
    kept = pairing;
    writes = writes
      .then(() => keepSecret(SERVICE, JSON.stringify(pairing)))
      .catch(() => {});
  };
  store.subscribe(save);
};
