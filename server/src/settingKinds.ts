import { createPrivateKey, type KeyObject } from 'node:crypto';

import { z } from 'zod';

// Each message finishes the sentence "The setting NAME …".

const numberSetting = (
  shape: RegExp,
  lowest: number,
  highest: number,
  kind: string
): z.ZodType<number> => {
  const message = `must be ${kind} from ${lowest} to ${highest}`;
  return z
    .string()
    .regex(shape, message)
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number(message).min(lowest, message).max(highest, message));
};

export const wholeSetting = (
  lowest: number,
  highest: number
): z.ZodType<number> =>
  numberSetting(/^\d+$/, lowest, highest, 'a whole number');

export const decimalSetting = (
  lowest: number,
  highest: number
): z.ZodType<number> =>
  numberSetting(/^\d*[.,]?\d+$/, lowest, highest, 'a number');

export const originSetting = (real: string): z.ZodType<string> => {
  const message = `must be a scheme and a host only, such as ${real}`;
  return z
    .url({ protocol: /^https?$/, error: message })
    .transform((text) => new URL(text))
    .refine(({ href, origin }) => href === `${origin}/`, message)
    .transform(({ origin }) => origin)
    .default(real);
};

export const addressSetting = (real: string): z.ZodType<string> => {
  const message = `must be an address such as ${real}`;
  return z.url({ protocol: /^https?$/, error: message }).default(real);
};

const readPrivateKey = (text: string): KeyObject | undefined => {
  try {
    // Where a setting cannot hold line breaks, people write them as \n.
    return createPrivateKey(text.replaceAll('\\n', '\n'));
  } catch {
    return undefined;
  }
};

export const p8KeySetting: z.ZodType<KeyObject | undefined> = z
  .string()
  .transform(readPrivateKey)
  .refine(
    (key) => key?.asymmetricKeyDetails?.namedCurve === 'prime256v1',
    "must be the whole text of the key's .p8 file"
  );

export const commaList = (
  item: z.ZodType<string, string>
): z.ZodType<string[]> =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
