/** A watch face is always dark: it spares the battery and hides the bezel. */
export const FACE = {
  ground: '#000000',
  card: '#252832',
  text: '#FFFFFF',
  quiet: '#A9AEBB',
  warning: '#FF5247',
} as const;

/** Sizes are given for the smallest face, and grow with a larger one. */
export const SMALLEST_FACE = 192;
