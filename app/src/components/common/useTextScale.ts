import { useDeviceTextScale } from '@device/textScale';

const LARGEST_SCALE = 2;

/** The rider's text size as a factor, for text and for what must grow with it. */
export const useTextScale = (largest: number = LARGEST_SCALE): number =>
  Math.min(useDeviceTextScale(), largest);
