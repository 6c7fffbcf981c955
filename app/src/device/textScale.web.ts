const USUAL_FONT_SIZE = 16;
const scale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  USUAL_FONT_SIZE;

/** The browser's font size setting, which react-native-web ignores. */
export const useDeviceTextScale = (): number => scale;
