import {
  type ActiveGear,
  isLive,
  type Reading,
  type WindUnit,
} from '@livewind/core';

import {
  selectLastFetchAt,
  selectNow,
  selectOffline,
  selectShowsOfflineBanner,
} from '@store/connection/selectors';
import { type Standing, standingOf } from '@utils/standing';

import type { WatchState } from './index';

/** Why a page has nothing to show; each is the key of its text. */
export type Lack =
  'openPhone' | 'loading' | 'unreachable' | 'noStation' | 'signIn' | 'noGear';

export interface WristWind extends Standing {
  name: string;
  reading: Reading;
  unit: WindUnit;
  remark: 'stale' | 'offline' | null;
  /** The distance, only when it is far. */
  farKm: number | undefined;
}

export const selectWristWind = (state: WatchState): WristWind | Lack => {
  const { handover } = state.pairing;
  if (!handover) return 'openPhone';
  const { glance, server, demo, issuedAt } = state.lastAnswer;
  const station = handover.stations.find(({ id }) => id === glance?.id);
  if (
    !glance ||
    !station ||
    server !== handover.server ||
    demo !== handover.demo
  ) {
    if (handover.stations.length === 0 || issuedAt === handover.issuedAt)
      return 'noStation';
    return state.connection.fetchFailed ? 'unreachable' : 'loading';
  }

  // A clock that was moved back must not make the reading younger than it was when fetched.
  const now = Math.max(selectNow(state), selectLastFetchAt(state) ?? 0);
  const offline = selectShowsOfflineBanner(state) ? 'offline' : null;
  return {
    name: glance.name,
    reading: glance.latest,
    unit: handover.unit,
    remark: isLive(glance.latest, now) ? offline : 'stale',
    farKm: station.far ? station.distanceKm : undefined,
    ...standingOf(glance.latest, now, selectOffline(state)),
  };
};

export const selectWristGear = ({
  pairing: { handover, gear, gearFailed },
}: WatchState): ActiveGear[] | Lack => {
  if (!handover) return 'openPhone';
  if (!handover.token) return 'signIn';
  if (!gear) return gearFailed ? 'unreachable' : 'loading';
  return gear.length > 0 ? gear : 'noGear';
};

export const selectWristDemo = ({
  pairing: { handover },
  lastAnswer,
}: WatchState): boolean =>
  handover !== null &&
  (handover.demo ||
    (lastAnswer.server === handover.server && !!lastAnswer.glance?.demo));
