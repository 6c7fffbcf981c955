import { MINUTE, type Reading, readingSchema, SECOND } from '@livewind/core';
import { z } from 'zod';

import { SERVER_URL } from '@config/server';
import type { Stop } from '@device/foreground';

import { connectToEvents, type EventConnection } from './eventSource';

/** Two heartbeats missed. */
const LONGEST_SILENCE = 45 * SECOND;
/** The phone's library keeps the whole response in memory. */
const LONGEST_LIFE = 10 * MINUTE;
const FIRST_RETRY = 5 * SECOND;
const SLOWEST_RETRY = MINUTE;

const readingsSchema = z.array(readingSchema);

export interface StreamListener {
  /** Readings may have been missed before each opening. */
  onOpen: () => void;
  onReadings: (readings: Reading[]) => void;
}

/** Keeps the stream of new readings open until stopped. */
export const followReadings = ({
  onOpen,
  onReadings,
}: StreamListener): Stop => {
  let connection: EventConnection | null = null;
  let silence: ReturnType<typeof setTimeout>;
  let nextOpening: ReturnType<typeof setTimeout>;
  let failures = 0;

  const close = (): void => {
    clearTimeout(silence);
    clearTimeout(nextOpening);
    connection?.close();
    connection = null;
  };

  // The jitter keeps a restarted server from getting every rider back in the same second.
  const reopenWithin = (longest: number): void => {
    close();
    nextOpening = setTimeout(open, longest * (0.1 + 0.9 * Math.random()));
  };
  const retry = (): void =>
    reopenWithin(Math.min(FIRST_RETRY * 2 ** failures++, SLOWEST_RETRY));

  const expectNews = (): void => {
    clearTimeout(silence);
    silence = setTimeout(retry, LONGEST_SILENCE);
  };

  const takeReadings = (data: string): void => {
    let readings: Reading[];
    try {
      readings = readingsSchema.parse(JSON.parse(data));
    } catch {
      return retry();
    }
    onReadings(readings);
  };

  const open = (): void => {
    const opened = connectToEvents(`${SERVER_URL}/stream`);
    connection = opened;
    const on = (
      event: Parameters<EventConnection['addEventListener']>[0],
      handle: (data: string) => void
    ): void =>
      opened.addEventListener(event, ({ data }) => {
        if (connection !== opened) return;
        expectNews();
        handle(data ?? '');
      });
    on('open', onOpen);
    on('heartbeat', () => (failures = 0));
    on('readings', takeReadings);
    on('error', retry);
    expectNews();
    nextOpening = setTimeout(() => reopenWithin(SECOND), LONGEST_LIFE);
  };

  open();
  return close;
};
