import { type Handover, isLive, listedGear, WATCH_POLL } from '@livewind/core';

import type { Stop } from '@device/foreground';
import { serverClient, statusOf } from '@network/client';
import { fetchGear } from '@network/gear';
import { fetchGlance } from '@network/wind';
import { fetchFailed, fetchSucceeded } from '@store/connection/slice';

import type { WatchThunk } from './index';
import { windAnswered } from './lastAnswer';
import { gearAnswered, gearFailed, tokenRefused } from './pairing';

type Answer = Awaited<ReturnType<typeof fetchGlance>>;
type Refresh = (
  handover: Handover,
  signal: AbortSignal
) => WatchThunk<Promise<void>>;

/** The first station that is live, or else the first that the server knows. */
const findWind = async (
  { stations }: Handover,
  signal: AbortSignal
): Promise<Answer | null> => {
  let first: Answer | null = null;
  for (const { id } of stations) {
    try {
      const answer = await fetchGlance(id, signal);
      if (isLive(answer.glance.latest, answer.clock.serverTime)) return answer;
      first ??= answer;
    } catch (error) {
      if (statusOf(error) !== 404) throw error;
    }
  }
  return first;
};

const refreshWind: Refresh = (handover, signal) => async (dispatch) => {
  const { issuedAt, server, demo } = handover;
  try {
    const answer = await findWind(handover, signal);
    if (signal.aborted) return;
    const glance = answer?.glance ?? null;
    dispatch(windAnswered({ issuedAt, server, demo, glance }));
    if (answer)
      dispatch(fetchSucceeded({ ...answer.clock, answeredAt: Date.now() }));
  } catch {
    if (!signal.aborted) dispatch(fetchFailed());
  }
};

const refreshGear: Refresh =
  ({ token }, signal) =>
  async (dispatch, getState) => {
    if (!token || token !== getState().pairing.handover?.token) return;
    const outcome = await fetchGear(token).then(
      (versions) => gearAnswered(listedGear(versions)),
      (error) => (statusOf(error) === 401 ? tokenRefused() : gearFailed())
    );
    if (!signal.aborted) dispatch(outcome);
  };

/** Reads the server for one hand-over. Once stopped, it drops whatever is still on its way. */
export const pollServer =
  (handover: Handover): WatchThunk<Stop> =>
  (dispatch) => {
    serverClient.defaults.baseURL = handover.server;
    const requests = new AbortController();
    const timers = [refreshWind, refreshGear].map((refresh) => {
      let fetching = false;
      const run = async (): Promise<void> => {
        if (fetching) return;
        fetching = true;
        await dispatch(refresh(handover, requests.signal));
        fetching = false;
      };
      void run();
      return setInterval(run, WATCH_POLL);
    });
    return () => {
      requests.abort();
      timers.forEach((timer) => clearInterval(timer));
    };
  };
