import type { Viewport } from '../viewport';

export const RadarNotice = (_: { viewport: Viewport }): null => null;
