import { HOUR, MINUTE, type Position } from '@livewind/core';

export interface MadeUpWind {
  speedKt: number;
  gustKt: number;
  directionDeg: number;
}

interface Regime extends Position {
  meanKt: number;
  /** How far it builds and drops around the mean. */
  swingKt: number;
  fromDeg: number;
  /** Wind off the land is gustier than wind off the sea. */
  gustFactor: number;
}

// prettier-ignore
const REGIMES: Record<string, Regime> = {
  tramontane:    { lat: 42.9, lon: 3.0,  meanKt: 25, swingKt: 6, fromDeg: 315, gustFactor: 1.35 },
  capBear:       { lat: 42.5, lon: 3.1,  meanKt: 36, swingKt: 4, fromDeg: 330, gustFactor: 1.3 },
  languedoc:     { lat: 43.5, lon: 3.9,  meanKt: 15, swingKt: 5, fromDeg: 320, gustFactor: 1.4 },
  mistral:       { lat: 43.3, lon: 5.1,  meanKt: 25, swingKt: 5, fromDeg: 335, gustFactor: 1.4 },
  riviera:       { lat: 43.6, lon: 7.1,  meanKt: 5,  swingKt: 2, fromDeg: 150, gustFactor: 1.4 },
  libecciu:      { lat: 41.6, lon: 9.0,  meanKt: 19, swingKt: 5, fromDeg: 265, gustFactor: 1.3 },
  alpineLakes:   { lat: 45.8, lon: 6.1,  meanKt: 4,  swingKt: 2, fromDeg: 20,  gustFactor: 1.6 },
  biscay:        { lat: 44.6, lon: -1.3, meanKt: 11, swingKt: 3, fromDeg: 290, gustFactor: 1.25 },
  brittany:      { lat: 48.0, lon: -4.3, meanKt: 19, swingKt: 6, fromDeg: 245, gustFactor: 1.3 },
  channel:       { lat: 50.5, lon: 1.5,  meanKt: 17, swingKt: 5, fromDeg: 230, gustFactor: 1.25 },
  northSea:      { lat: 56.2, lon: 8.1,  meanKt: 24, swingKt: 6, fromDeg: 280, gustFactor: 1.25 },
  baltic:        { lat: 55.5, lon: 12.5, meanKt: 13, swingKt: 4, fromDeg: 255, gustFactor: 1.3 },
  triesteBurja:  { lat: 45.6, lon: 13.7, meanKt: 17, swingKt: 5, fromDeg: 65,  gustFactor: 1.6 },
  velebitBura:   { lat: 45.0, lon: 14.9, meanKt: 34, swingKt: 4, fromDeg: 50,  gustFactor: 1.6 },
  maestral:      { lat: 43.4, lon: 16.4, meanKt: 13, swingKt: 4, fromDeg: 300, gustFactor: 1.25 },
};

const wave = (time: number, period: number, phase: number): number =>
  Math.sin((2 * Math.PI * time) / period + phase);

/** From -1 to 1; it looks irregular, and differs between neighbouring spots. */
const flutter = ({ lat, lon }: Position, time: number, seed: number): number =>
  [13, 23, 47]
    .map((minutes) =>
      wave(time, minutes * MINUTE, (lat * 3 + lon * 5 + seed) * minutes)
    )
    .reduce((sum, part) => sum + part / 3, 0);

/** Made-up wind, smooth in place and time: a blend of the nearest regimes, each building and dropping in its own turn. */
export const madeUpWindAt = (position: Position, time: number): MadeUpWind => {
  const total = { weight: 0, knots: 0, gustFactor: 0, east: 0, north: 0 };
  Object.values(REGIMES).forEach((regime, turn) => {
    const degreesAway = Math.hypot(
      position.lat - regime.lat,
      (position.lon - regime.lon) * 0.7
    );
    const weight = 1 / (degreesAway + 0.05) ** 4;
    const swing = wave(time, 6 * HOUR, turn * 2.4);
    const from = ((regime.fromDeg + 12 * swing) * Math.PI) / 180;
    total.weight += weight;
    total.knots += weight * (regime.meanKt + regime.swingKt * swing);
    total.gustFactor += weight * regime.gustFactor;
    total.east += weight * Math.sin(from);
    total.north += weight * Math.cos(from);
  });
  const speedKt =
    (total.knots / total.weight) * (1 + 0.09 * flutter(position, time, 0));
  const gustFactor =
    total.gustFactor / total.weight + 0.12 * flutter(position, time, 1);
  const fromDeg =
    (Math.atan2(total.east, total.north) * 180) / Math.PI +
    12 * flutter(position, time, 2);
  return {
    speedKt,
    gustKt: speedKt * gustFactor,
    directionDeg: (fromDeg + 360) % 360,
  };
};
