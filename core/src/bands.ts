import { shownSpeed } from './units';

/** The lowest whole knots of each colour band. */
export const BAND_FLOORS_KT = [0, 8, 15, 22, 30] as const;
export type Band = 0 | 1 | 2 | 3 | 4;

/** Goes by the whole knots shown, so that colour and number always agree. */
export const bandOf = (speedKt: number): Band => {
  const knots = shownSpeed(speedKt, 'kt');
  return (BAND_FLOORS_KT.filter((floor) => knots >= floor).length - 1) as Band;
};
