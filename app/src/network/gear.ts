import { type GearVersion, gearVersionSchema } from '@livewind/core';
import { z } from 'zod';

import { serverClient, signedWith } from './client';

const PATH = '/me/gear';
const listSchema = z.object({ items: z.array(gearVersionSchema) });

export const fetchGear = async (token: string): Promise<GearVersion[]> =>
  listSchema.parse((await serverClient.get(PATH, signedWith(token))).data)
    .items;

/** Gives the whole list as it stands afterwards, also when a later edit has won. */
export const sendGearChange = async (
  token: string,
  { deleted, ...change }: GearVersion
): Promise<GearVersion[]> => {
  const { data } = await (deleted
    ? serverClient.delete(PATH, { ...signedWith(token), params: change })
    : serverClient.put(PATH, change, signedWith(token)));
  return listSchema.parse(data).items;
};
