/** Every icon in use. The web's icon font is cut down to these. */
export const GLYPH_NAMES = [
  'alert-outline',
  'arrow-left',
  'chevron-right',
  'close',
  'cloud-off-outline',
  'crosshairs-gps',
  'map-marker-question-outline',
  'minus',
  'plus',
  'trending-down',
  'trending-neutral',
  'trending-up',
] as const;

export type GlyphName = (typeof GLYPH_NAMES)[number];
