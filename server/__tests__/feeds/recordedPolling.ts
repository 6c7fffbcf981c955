import { FEED_IDS, feedOf } from '@livewind/core';

import { STANDIN_API_KEY } from '../../../standin/src/feeds/meteofrance';
import { pollFeeds } from '../../src/feeds/polling';

/** Starts the polling and keeps all that it hands in, reports and logs. */
export const startPolling = (
  origin,
  { connect = undefined, key = STANDIN_API_KEY, isKept = (_id) => true } = {}
) => {
  const ending = new AbortController();
  const stations = new Map();
  const seen = {
    stations,
    measurements: [],
    statuses: {},
    lines: [],
    storeFault: null,
  };
  const ended = pollFeeds(
    {
      access: {
        origins: Object.fromEntries(FEED_IDS.map((id) => [id, origin])),
        meteofranceApiKey: key,
      },
      sink: {
        take: async (batch) => {
          if (seen.storeFault) throw seen.storeFault;
          batch.stations.forEach((station) =>
            stations.set(station.id, station)
          );
          seen.measurements.push(
            ...batch.measurements.map((each) => ({
              ...each,
              takenAt: Date.now(),
            }))
          );
        },
        keptStationIds: (feed) =>
          [...stations.keys()].filter(
            (id) => feedOf(id) === feed && isKept(id)
          ),
      },
      onStatus: (status) => (seen.statuses[status.id] = status),
      log: (line) => seen.lines.push(line),
      signal: ending.signal,
    },
    connect
  );
  const stop = () => {
    ending.abort();
    return ended;
  };
  return Object.assign(seen, { stop });
};
