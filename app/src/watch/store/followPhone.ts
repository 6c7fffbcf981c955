import { type Handover, handoverSchema } from '@livewind/core';

import type { Stop } from '@device/foreground';

import { phoneLink } from '../../watchLink/phoneLink';
import type { WatchThunk } from './index';
import { handedOver } from './pairing';

const readNewest = async (): Promise<Handover | undefined> =>
  (await phoneLink.readAll())
    .flatMap((text) => handoverSchema.safeParse(JSON.parse(text)).data ?? [])
    .sort((a, b) => b.issuedAt - a.issuedAt)[0];

/** Takes the stored hand-over at once, and each one that follows. */
export const followPhone = (): WatchThunk<Stop> => (dispatch) => {
  const take = async (): Promise<void> => {
    const handover = await readNewest().catch(() => undefined);
    if (!handover) return;
    if (!phoneLink.mayCarryToken(handover.server)) delete handover.token;
    dispatch(handedOver(handover));
  };
  void take();
  return phoneLink.onChange(take);
};
