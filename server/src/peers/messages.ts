import { feedHealthSchema } from '@livewind/core';
import { z } from 'zod';

export const PEER_CHANNEL = 'live_wind_map';
/** PostgreSQL refuses a notice of 8,000 bytes. */
const LONGEST_PROBLEM = 200;

const messageSchema = z.discriminatedUnion('kind', [
  /** Wind that was taken in at `since` or later has been saved. */
  z.object({ kind: z.literal('news'), from: z.string(), since: z.number() }),
  /** The poller is alive and able to save. */
  z.object({
    kind: z.literal('pulse'),
    from: z.string(),
    feeds: z.array(
      feedHealthSchema.omit({ newestReadingAt: true, stations: true })
    ),
  }),
]);
type PeerMessage = z.infer<typeof messageSchema>;

export const writeMessage = (message: PeerMessage): string =>
  JSON.stringify(message, (key, value) =>
    key === 'problem' && value ? value.slice(0, LONGEST_PROBLEM) : value
  );

/** Undefined for what another version of the server, or another program, put on the channel. */
export const readMessage = (payload = ''): PeerMessage | undefined => {
  try {
    return messageSchema.parse(JSON.parse(payload));
  } catch {
    return undefined;
  }
};
