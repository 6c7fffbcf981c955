import {
  compassPointOf,
  type Reading,
  shownChange,
  shownSpeed,
  type Station,
  type Trend,
  type Wind,
  type WindUnit,
} from '@livewind/core';
import { t } from 'i18next';

import type { Standing } from './standing';

export const SPOKEN_POINTS = [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
] as const;

export const unitText = (unit: WindUnit): string => t(`unit.${unit}`);

export const speedText = (knots: number, unit: WindUnit): string =>
  `${shownSpeed(knots, unit)}\u00a0${unitText(unit)}`;

export const gustText = (gustKt: number, unit: WindUnit): string =>
  t('gusts', { gust: shownSpeed(gustKt, unit) });

/** "NW", in the language's own letters. */
export const compassText = (directionDeg: number): string =>
  compassPointOf(directionDeg).replace(
    /./g,
    (letter) => t('compassLetters')['NESW'.indexOf(letter)]
  );

const noDirectionText = ({ speedKt }: Wind): string =>
  t(speedKt === 0 ? 'calm' : 'noDirection');

/** "from NW 315°" */
export const directionText = (wind: Wind): string =>
  wind.directionDeg === null
    ? noDirectionText(wind)
    : t('from', {
        point: compassText(wind.directionDeg),
        degrees: wind.directionDeg,
      });

export const ageText = ({ ageUnit, ageCount }: Standing): string =>
  t(`age.${ageUnit}`, { count: ageCount });

export const shortAgeText = ({ ageUnit, ageCount }: Standing): string =>
  ageUnit === 'now'
    ? t('age.now')
    : t(`shortAge.${ageUnit}`, { count: ageCount });

export const distanceText = (km: number): string =>
  t('distance', {
    distance:
      km < 0.95 ? km.toFixed(1).replace('.', t('decimalMark')) : Math.round(km),
  });

/** "Building, +5 kt in an hour", or why there is no trend. */
export const trendText = (trend: Trend, unit: WindUnit): string => {
  if (trend.word === null) return t(`trend.${trend.why}`);
  const change = shownChange(trend, unit);
  const sign = ['−', '±', '+'][Math.sign(change) + 1];
  return t('trend.sized', {
    word: t(`trend.${trend.word}`),
    change: `${sign}${Math.abs(change)}\u00a0${unitText(unit)}`,
  });
};

export const spokenSpeed = (knots: number, unit: WindUnit): string =>
  t(`spokenSpeed.${unit}`, { count: shownSpeed(knots, unit) });

export const spokenList = (
  ...parts: (string | null | undefined | false)[]
): string => parts.filter(Boolean).join(', ');

export const spokenWind = (wind: Wind, unit: WindUnit): string =>
  spokenList(
    spokenSpeed(wind.speedKt, unit),
    wind.gustKt !== null && gustText(wind.gustKt, unit),
    wind.directionDeg === null
      ? noDirectionText(wind)
      : t(`spokenFrom.${SPOKEN_POINTS[Math.round(wind.directionDeg / 45) % 8]}`)
  );

/** For a screen reader, which cannot see that a value is grey. */
export const spokenReading = (
  reading: Reading,
  standing: Standing,
  unit: WindUnit
): string =>
  spokenList(
    spokenWind(reading, unit),
    ageText(standing),
    !standing.live && t('notCurrent')
  );

/** "National · DMI" */
export const sourceText = ({
  sourceType,
  sourceName,
}: Pick<Station, 'sourceType' | 'sourceName'>): string =>
  `${t(`sourceType.${sourceType}`)} · ${sourceName}`;
