import { HOUR } from '@livewind/core';

/** In degrees an hour, towards the east-north-east. */
const DRIFT = { east: 0.6, north: 0.15 };

/** Made-up bands of rain with showers in them, in mm an hour. */
export const madeUpRain = (lon: number, lat: number, time: number): number => {
  const x = lon - (DRIFT.east * time) / HOUR;
  const y = lat - (DRIFT.north * time) / HOUR;
  const band = Math.sin(2.6 * x + 2.1 * y + 1.4 * Math.sin(1.7 * y - 0.6 * x));
  if (band < 0) return 0;
  const showers =
    Math.sin(9 * x + 2 * Math.sin(7 * y)) *
    Math.sin(11 * y + 2 * Math.sin(5 * x));
  const patches = Math.sin(1.3 * x - 3.1 * y);
  return 0.002 * Math.exp(band * (6.4 + 2.2 * showers + 1.5 * patches));
};

/** Marshall and Palmer. */
export const echoOf = (mmPerHour: number): number =>
  10 * Math.log10(200 * mmPerHour ** 1.6);
