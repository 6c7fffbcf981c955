import type { StandinRoute } from '../route';

export const radarFeedRoutes: StandinRoute[] = [];
