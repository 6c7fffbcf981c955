import { isLive, type Position, type Reading, timeOf } from '@livewind/core';

import type { KnownStation } from '@network/wind';

import { latitudeAt, type MapPoint, toMapPoint } from '../viewport';
import { UNGROUPED_ZOOM } from './stationGroups';

export interface PlacedMarker {
  /** The station whose reading is shown. */
  station: KnownStation;
  reading: Reading;
  /** Every station that the marker stands for, itself included. */
  members: KnownStation[];
  /** The station's own, unless the marker had to step aside. */
  lat: number;
}

export interface MarkerScene {
  groups: readonly KnownStation[][];
  readings: Readonly<Record<string, Reading | undefined>>;
  trackedId: string | undefined;
  /** Where the rider's dot is drawn, if it is. */
  rider?: Position | null;
  now: number;
  zoom: number;
  /** The room that a marker takes. */
  room: { width: number; height: number };
}

type Contender = Omit<PlacedMarker, 'lat'> & { live: boolean };

/** Rows tried, in marker heights, when a marker's own place is taken. */
const STEPS_ASIDE = [0, 1, -1, 2, -2, 3, -3];

/** From the dot's centre to a marker's edge. */
const DOT_CLEARANCE = 12;

/** The windiest live reading leads; among stale ones, the newest. */
const byPrecedence = (a: Contender, b: Contender): number =>
  Number(b.live) - Number(a.live) ||
  (a.live ? 0 : timeOf(b.reading) - timeOf(a.reading)) ||
  b.reading.speedKt - a.reading.speedKt;

const contendersOf = ({
  groups,
  readings,
  trackedId,
  now,
}: MarkerScene): Contender[] => {
  const tracked: Contender[] = [];
  const leaders: Contender[] = [];
  for (const group of groups) {
    const members: KnownStation[] = [];
    let leader: Contender | undefined;
    for (const station of group) {
      const reading = readings[station.id];
      if (!reading) continue;
      const contender = {
        station,
        reading,
        members,
        live: isLive(reading, now),
      };
      if (station.id === trackedId) {
        tracked.push({ ...contender, members: [station] });
        continue;
      }
      members.push(station);
      if (!leader || byPrecedence(contender, leader) < 0) leader = contender;
    }
    if (leader) leaders.push(leader);
  }
  return [...tracked, ...leaders.sort(byPrecedence)];
};

/**
 * Decides the markers, so that none covers another or the rider's dot. Zoomed out, a marker joins the windier one in
 * its way. The tracked station joins nothing and takes in nothing; beside it, and when zoomed in, markers step aside.
 */
export const placeMarkers = (scene: MarkerScene): PlacedMarker[] => {
  const { trackedId, rider, zoom, room } = scene;
  const dot = rider && toMapPoint(rider, zoom);
  const clearOfDot = (x: number, y: number): number => {
    const reach = room.height / 2 + DOT_CLEARANCE;
    if (!dot || Math.abs(x - dot.x) >= room.width / 2) return y;
    return y > dot.y ? Math.max(y, dot.y + reach) : Math.min(y, dot.y - reach);
  };
  const placed: (PlacedMarker & MapPoint)[] = [];
  const inTheWayAt = (x: number, y: number): typeof placed =>
    placed.filter(
      (other) =>
        Math.abs(other.x - x) < room.width &&
        Math.abs(other.y - y) < room.height - 0.5
    );
  const hostAmong = (markers: typeof placed): PlacedMarker | undefined =>
    zoom < UNGROUPED_ZOOM
      ? markers.find(({ station }) => station.id !== trackedId)
      : undefined;

  for (const { station, reading, members } of contendersOf(scene)) {
    const { x, y: ownY } = toMapPoint(station, zoom);
    const [obstacle] = inTheWayAt(x, clearOfDot(x, ownY));
    const away = obstacle && ownY < obstacle.y ? -room.height : room.height;
    const rows = STEPS_ASIDE.map((step) =>
      clearOfDot(x, step === 0 || !obstacle ? ownY : obstacle.y + step * away)
    );
    const y =
      rows.find(
        (row) =>
          inTheWayAt(x, row).length === 0 || hostAmong(inTheWayAt(x, row))
      ) ?? rows[0];
    const host = hostAmong(inTheWayAt(x, y));
    if (host) host.members.push(...members);
    else
      placed.push({
        station,
        reading,
        members,
        x,
        y,
        lat: y === ownY ? station.lat : latitudeAt(y, zoom),
      });
  }
  return placed;
};
