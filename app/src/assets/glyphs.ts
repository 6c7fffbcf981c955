/** Every icon in use. The web's icon font is cut down to these. */
export const GLYPH_NAMES = [
  'account-outline',
  'alert-outline',
  'apple',
  'arrow-left',
  'chevron-down',
  'chevron-right',
  'close',
  'cloud-off-outline',
  'crosshairs-gps',
  'history',
  'map-marker-question-outline',
  'minus',
  'pause',
  'play',
  'plus',
  'trending-down',
  'trending-neutral',
  'trending-up',
  'weather-pouring',
] as const;

export type GlyphName = (typeof GLYPH_NAMES)[number];
