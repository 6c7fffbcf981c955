import { toKnots, type WindUnit } from '@livewind/core';
import { z } from 'zod';

/** A number written as text. Unlike `Number`, it never takes an empty cell for 0. */
export const decimalText = z
  .string()
  .trim()
  .regex(/^[-+]?\d+([.,]\d+)?$/)
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(z.number());

export const decimalTextOrMissing = decimalText.nullable().catch(null);

export const numberOrMissing = z.number().nullable().catch(null);

/** A time without a zone is refused, as it would be read in the server's own. */
export const isoInstant = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text));

/** For feeds where north is 360 and 0 is the code for calm. */
export const directionUnlessCalm = (degrees: number | null): number | null =>
  degrees === 0 ? null : degrees;

export const knotsOrMissing = (
  value: number | null,
  unit: WindUnit
): number | null => (value === null ? null : toKnots(value, unit));
