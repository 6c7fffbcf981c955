import { arsoRoutes } from './feeds/arso';
import { dhmzRoutes } from './feeds/dhmz';
import { dmiRoutes } from './feeds/dmi';
import { meteofranceRoutes } from './feeds/meteofrance';
import { openwindmapRoutes } from './feeds/openwindmap';
import { dmiForecastRoutes } from './forecast/dmiForecast';
import { radarFeedRoutes } from './radar/routes';
import type { StandinRoute } from './route';

/** All that the stand-in answers. The real services' paths never collide, so they share one origin. */
export const STANDIN_ROUTES: StandinRoute[] = [
  ...meteofranceRoutes,
  ...dmiRoutes,
  ...arsoRoutes,
  ...dhmzRoutes,
  ...openwindmapRoutes,
  ...dmiForecastRoutes,
  ...radarFeedRoutes,
];
