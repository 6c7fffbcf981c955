import type { GearFields } from '@livewind/core';
import { t } from 'i18next';

export const GEAR_UNIT_TEXTS: Record<GearFields['unit'], string> = {
  m2: 'm²',
  cm: 'cm',
  L: 'L',
};

export const kindText = (kind: GearFields['kind']): string =>
  t(`gear:kinds.${kind}`);

/** With the language's own decimal mark. */
export const sizeNumberText = (size: number): string =>
  String(size).replace('.', t('decimalMark'));

/** "Kite 9.5 m²" */
export const gearText = ({ kind, size, unit }: GearFields): string =>
  `${kindText(kind)} ${sizeNumberText(size)}\u00a0${GEAR_UNIT_TEXTS[unit]}`;
