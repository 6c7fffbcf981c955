import type { Viewport } from '../viewport';

export const ReplayToggle = (_: { viewport: Viewport }): null => null;
