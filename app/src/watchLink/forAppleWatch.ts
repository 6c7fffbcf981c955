import {
  type AppleHandover,
  BAND_FLOORS_KT,
  GEAR_KINDS,
  GEAR_UNITS,
  type Handover,
  HOURS_FROM_MINUTE,
  KNOTS_PER_UNIT,
  OFFLINE_AFTER,
  SECOND,
  WATCH_POLL,
} from '@livewind/core';
import { t } from 'i18next';

import { GREY_PAINT, paintOf, type WindPaint } from '@assets/theme';
import { FACE } from '@assets/watchTheme';
import { GEAR_UNIT_TEXTS, kindText } from '@utils/gearText';
import { SPOKEN_POINTS, unitText } from '@utils/windText';

const rgbOf = (color: string): number => parseInt(color.slice(1), 16);

const rgbPaint = ({ fill, ink }: WindPaint): AppleHandover['grey'] => ({
  fill: rgbOf(fill),
  ink: rgbOf(ink),
});

const ageTemplate = (unit: 'minutes' | 'hours'): string =>
  t(`age.${unit}`, { replace: { count: '#' } });

export const forAppleWatch = (handover: Handover): AppleHandover => ({
  ...handover,
  knotsPerUnit: KNOTS_PER_UNIT[handover.unit],
  pollSeconds: WATCH_POLL / SECOND,
  offlineAfterSeconds: OFFLINE_AFTER / SECOND,
  hoursFromMinute: HOURS_FROM_MINUTE,
  bands: BAND_FLOORS_KT.map((fromKt) => ({
    fromKt,
    paint: rgbPaint(paintOf(fromKt, true)),
  })),
  grey: rgbPaint(GREY_PAINT),
  warning: rgbOf(FACE.warning),
  gearKinds: GEAR_KINDS.map((id) => ({ id, text: kindText(id) })),
  gearUnits: GEAR_UNITS.map((id) => ({ id, text: GEAR_UNIT_TEXTS[id] })),
  texts: {
    unit: unitText(handover.unit),
    gusts: t('gusts', { gust: '#' }),
    now: t('age.now'),
    minutesAgo: ageTemplate('minutes'),
    hoursAgo: ageTemplate('hours'),
    distanceAway: t('distanceAway', {
      distance: t('distance', { distance: '#' }),
    }),
    stale: t('watch:stale'),
    offline: t('watch:offline'),
    notCurrent: t('notCurrent'),
    demo: t('demo'),
    loading: t('watch:loading'),
    unreachable: t('watch:unreachable'),
    noStation: t('watch:noStation'),
    gear: t('gear:title'),
    signIn: t('watch:signIn'),
    noGear: t('watch:noGear'),
    decimalMark: t('decimalMark'),
  },
  spokenFrom: SPOKEN_POINTS.map((point) => t(`spokenFrom.${point}`)),
});
