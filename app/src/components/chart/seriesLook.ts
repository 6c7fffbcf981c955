import type { Palette } from '@assets/theme';

export const SPEED_STROKE = 3;
export const GUST_STROKE = 2;
export const GUST_DASHES = [5, 4];

export const seriesColors = (
  palette: Palette,
  live: boolean
): { speed: string; gust: string } =>
  live
    ? { speed: palette.speedLine, gust: palette.gustLine }
    : { speed: palette.quiet, gust: palette.quiet };
