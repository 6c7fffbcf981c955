import { sql } from 'kysely';

import type { Db } from '../storage/tables';
import type { WindRecords } from '../storage/windStore';
import { PEER_CHANNEL, writeMessage } from './messages';

/** Called in the transaction that saves the records, so that the others hear of them exactly when they can be read. */
export const announce = async (
  transaction: Db,
  from: string,
  { stations, readings }: WindRecords
): Promise<void> => {
  const since = [
    ...stations.map(({ describedAt }) => describedAt),
    ...readings.map(({ receivedAt }) => Date.parse(receivedAt)),
  ].reduce((a, b) => Math.min(a, b));
  const message = writeMessage({ kind: 'news', from, since });
  await sql`select pg_notify(${PEER_CHANNEL}, ${message})`.execute(transaction);
};
