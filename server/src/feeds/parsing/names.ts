const LONGEST_NAME = 80;

/** One line, without control characters, stray spaces, or quotes around the whole. */
export const tidyName = (name: string): string =>
  [
    ...name
      .slice(0, 4 * LONGEST_NAME)
      .normalize('NFC')
      .replace(/[\s\p{Cc}\p{Cs}\p{Bidi_Control}]+/gu, ' ')
      .trim()
      .replace(/^["'«“]([^"«»“”]*)["'»”]$/, '$1'),
  ]
    .slice(0, LONGEST_NAME)
    .join('')
    .trim();

/** Lower-case ASCII words joined by hyphens. Đ is the one Croatian letter that Unicode does not decompose. */
export const slugOf = (name: string): string =>
  name
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .replaceAll('đ', 'd')
    .match(/[a-z0-9]+/g)
    ?.join('-') ?? '';
