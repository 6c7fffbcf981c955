export const RadarLayer = (): null => null;
