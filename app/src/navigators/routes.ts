import type { StackScreenProps } from '@react-navigation/stack';

export type WindRoutes = {
  Map: undefined;
  Station: { stationId: string };
  Replay: { stationId: string } | undefined;
};

export type ScreenProps<Route extends keyof WindRoutes> = StackScreenProps<
  WindRoutes,
  Route
>;
