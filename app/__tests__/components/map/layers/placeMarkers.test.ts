import type { Position, ReportingStation } from '@livewind/core';
import fc from 'fast-check';

import { placeMarkers } from '@components/map/layers/placeMarkers';
import {
  groupsInView,
  indexStations,
} from '@components/map/layers/stationGroups';
import { toMapPoint } from '@components/map/viewport';

import { NOON, stationAt } from '../../../doubles/coast';

const markersOf = (
  stations: ReportingStation[],
  zoom: number,
  trackedId?: string,
  rider?: Position
) =>
  placeMarkers({
    groups: groupsInView(indexStations(stations), {
      box: [10, 54, 14, 58],
      zoom,
    }),
    readings: Object.fromEntries(
      stations.map(({ id, latest }) => [id, latest])
    ),
    trackedId,
    rider,
    now: NOON,
    zoom,
    room: { width: 78, height: 44 },
  });

const summaryOf = (...scene: Parameters<typeof markersOf>) =>
  markersOf(...scene).map(({ station, members }) => [
    station.name,
    members.length,
  ]);

const LIGHT = stationAt('Light', 55.6, 12.6, 8);
const FRESH = stationAt('Fresh', 55.601, 12.601, 19);
const OLD_GALE = stationAt('Gale', 55.602, 12.602, 40, 90);

it('stands a cluster at its windiest live station', () => {
  expect(markersOf([LIGHT, OLD_GALE, FRESH], 7)).toMatchObject([
    {
      station: { name: 'Fresh' },
      reading: FRESH.latest,
      lat: FRESH.lat,
      members: { length: 3 },
    },
  ]);
});

it('leads a stale cluster with its newest reading', () => {
  expect(
    summaryOf([OLD_GALE, stationAt('Newer', 55.6, 12.6, 5, 40)], 7)
  ).toEqual([['Newer', 2]]);
});

it('leaves the tracked station in its place, and moves the cluster aside', () => {
  const [tracked, cluster] = markersOf([LIGHT, FRESH, OLD_GALE], 7, LIGHT.id);
  expect(tracked).toMatchObject({ lat: LIGHT.lat, members: [LIGHT] });
  expect(cluster.station.name).toBe('Fresh');
  expect(cluster.lat).toBeGreaterThan(FRESH.lat + 0.2);
});

it('gives stations on one mast a marker each when zoomed in', () => {
  const twin = stationAt('Twin', LIGHT.lat, LIGHT.lon, 9);
  expect(new Set(markersOf([LIGHT, twin], 14).map(({ lat }) => lat)).size).toBe(
    2
  );
});

it('puts every station in exactly one marker, led by its windiest live one, and the tracked one alone', () => {
  const between = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const coast = fc
    .array(fc.tuple(between(55, 56), between(12, 13), fc.nat(50), fc.nat(60)), {
      minLength: 1,
      maxLength: 40,
      size: 'max',
    })
    .map((rows) => rows.map((row, at) => stationAt(`Mast${at}`, ...row)));
  const liveSpeedOf = ({ latest }: ReportingStation) =>
    NOON - Date.parse(latest.observedAt) <= 30 * 60_000 ? latest.speedKt : -1;

  fc.assert(
    fc.property(coast, between(3, 15), (stations, zoom) => {
      const markers = markersOf(stations, zoom, stations[0].id);
      const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();
      expect(idsOf(markers.flatMap(({ members }) => members))).toEqual(
        idsOf(stations)
      );
      expect(markers.map(({ members }) => idsOf(members))).toContainEqual([
        stations[0].id,
      ]);
      for (const { station, members } of markers)
        expect(liveSpeedOf(station as ReportingStation)).toBe(
          Math.max(...(members as ReportingStation[]).map(liveSpeedOf))
        );
    }),
    { seed: 20270106, numRuns: 200 }
  );
});

it.each([5, 9, 12])(
  "keeps every marker off the rider's dot at zoom %d",
  (zoom) => {
    const markers = markersOf([LIGHT, FRESH, OLD_GALE], zoom, LIGHT.id, LIGHT);
    const gaps = markers.map(({ station, lat }) =>
      Math.abs(
        toMapPoint({ ...station, lat }, zoom).y - toMapPoint(LIGHT, zoom).y
      )
    );
    expect(Math.min(...gaps)).toBeCloseTo(34);
  }
);
