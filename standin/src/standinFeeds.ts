import { FEED_IDS } from '@livewind/core';

import { FEED_FAULTS, type FeedFault, send } from './feedFaults';
import { STANDIN_API_KEY } from './feeds/meteofrance';
import { listenOnLoopback, type LoopbackServer } from './loopback';
import { answerRequest, jsonAnswer, routeFor } from './route';
import { STANDIN_ROUTES } from './routes';
import type { StandinReading, StandinStation } from './stations';

export interface StandinOptions {
  /** Fixed data, or the stations as they stand at a given time. */
  stations: StandinStation[] | ((now: number) => StandinStation[]);
  onRequest?: (service: string, url: URL) => void;
}

export interface StandinFeeds extends LoopbackServer {
  /** The settings that point a server at the stand-in. */
  env: Record<string, string>;
  setStations: (stations: StandinOptions['stations']) => void;
  /** Adds a reading, or corrects the one of the same time. */
  putReading: (stationId: string, reading: StandinReading) => void;
  /** Spoils every answer of a feed, until it is set to null. */
  setFault: (service: string, fault: FeedFault | null) => void;
}

/** One loopback server that speaks the feeds' real formats at their real paths. */
export const startStandinFeeds = async ({
  stations: firstStations,
  onRequest,
}: StandinOptions): Promise<StandinFeeds> => {
  let source = firstStations;
  const faults = new Map<string | undefined, FeedFault | null>();
  const stationsAt = (now: number): StandinStation[] =>
    typeof source === 'function' ? source(now) : source;

  const server = await listenOnLoopback(async (request, response) => {
    const now = Date.now();
    const url = new URL(server.origin + request.url);
    const route = routeFor(STANDIN_ROUTES, url);
    if (route) onRequest?.(route.service, url);
    const answer = await answerRequest(route, {
      url,
      headers: request.headers,
      stations: stationsAt(now),
      now,
    }).catch((error: Error) => jsonAnswer({ message: error.message }, 500));
    const fault = faults.get(route?.service);
    (fault ? FEED_FAULTS[fault] : send)(response, answer);
  });

  return {
    ...server,
    env: {
      METEOFRANCE_API_KEY: STANDIN_API_KEY,
      ...Object.fromEntries(
        FEED_IDS.map((feed) => [`${feed.toUpperCase()}_URL`, server.origin])
      ),
    },
    setStations: (stations) => {
      source = stations;
    },
    putReading: (stationId, reading) => {
      const stations = stationsAt(Date.now());
      const station = stations.find(({ id }) => id === stationId);
      if (!station) throw new Error(`The stand-in has no ${stationId}`);
      const others = station.readings.filter(
        ({ observedAt }) => observedAt !== reading.observedAt
      );
      source = stations.with(stations.indexOf(station), {
        ...station,
        readings: [...others, reading],
      });
    },
    setFault: (service, fault) => {
      faults.set(service, fault);
    },
  };
};
