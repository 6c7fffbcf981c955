import { type Band, bandOf } from '@livewind/core';
import { useColorScheme } from 'react-native';

export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
} as const;
export const CORNER = 8;
export const SHEET_CORNER = 10;
export const MAP_MARGIN = 12;
export const CARD_PADDING = 16;
export const TARGET = 44;
export const SOFT_SHADOW = '0 1px 4px rgba(16, 17, 19, 0.28)';
export const MARKER_OUTLINE = '#FFFFFF';

const LIGHT = {
  isDark: false,
  screen: '#EEF4FB',
  card: '#FFFFFF',
  title: '#303193',
  text: '#353944',
  quiet: '#5E626E',
  action: '#3A66E3',
  onAction: '#FFFFFF',
  danger: '#B3200E',
  border: '#D8E7F2',
  notice: '#353944',
  onNotice: '#FFFFFF',
  speedLine: '#303193',
  gustLine: '#3A66E3',
  comparedSpan: '#F1F3F7',
  sea: '#C9DFF2',
  land: '#F7F8F4',
  shore: '#93B4D1',
};
export type Palette = typeof LIGHT;

const DARK: Palette = {
  isDark: true,
  screen: '#101113',
  card: '#191B22',
  title: '#FFFFFF',
  text: '#FFFFFF',
  quiet: '#A9AEBB',
  action: '#7594EB',
  onAction: '#101113',
  danger: '#FF8A7A',
  border: '#434752',
  notice: '#D8E7F2',
  onNotice: '#101113',
  speedLine: '#7594EB',
  gustLine: '#D8E7F2',
  comparedSpan: '#252832',
  sea: '#0F1B2D',
  land: '#2A2D36',
  shore: '#4A5568',
};

export const usePalette = (): Palette =>
  useColorScheme() === 'dark' ? DARK : LIGHT;

export interface WindPaint {
  fill: string;
  ink: string;
}

export const BAND_PAINTS: Record<Band, WindPaint> = {
  0: { fill: '#8EC5FF', ink: '#101113' },
  1: { fill: '#22A559', ink: '#101113' },
  2: { fill: '#FFDD33', ink: '#101113' },
  3: { fill: '#B3200E', ink: '#FFFFFF' },
  4: { fill: '#6B21C8', ink: '#FFFFFF' },
};
export const GREY_PAINT: WindPaint = { fill: '#E6E6E6', ink: '#5E626E' };

/** Only live wind has a colour. */
export const paintOf = (speedKt: number, live: boolean): WindPaint =>
  live ? BAND_PAINTS[bandOf(speedKt)] : GREY_PAINT;

/** As each provider's own guidelines give them. */
export const PROVIDER_PAINTS = {
  apple: {
    light: { fill: '#000000', edge: '#000000', ink: '#FFFFFF' },
    dark: { fill: '#FFFFFF', edge: '#FFFFFF', ink: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', edge: '#747775', ink: '#1F1F1F' },
    dark: { fill: '#131314', edge: '#8E918F', ink: '#E3E3E3' },
  },
} as const;

/** Text over the map grows no further, or it would leave no map. Detail says the same at full size. */
export const OVER_MAP_SCALE = 1.3;
