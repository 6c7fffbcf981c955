import type { Viewport } from '../viewport';

export const RadarToggle = (_: { viewport: Viewport }): null => null;
