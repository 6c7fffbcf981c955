import type { StandinRoute } from '../route';

export const dmiForecastRoutes: StandinRoute[] = [];
