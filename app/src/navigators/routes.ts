import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';

/** In the place of an item's id, opens an empty form. */
export const NEW_GEAR = 'new';

export type WindRoutes = {
  Map: { pick?: 'home' } | undefined;
  Station: { stationId: string };
  Replay: { stationId: string } | undefined;
  Profile: undefined;
  Gear: undefined;
  GearItem: { itemId: string };
  /** `pin` is the station to pin once signed in. */
  SignIn: { pin: string } | undefined;
};

export type ScreenProps<Route extends keyof WindRoutes> = StackScreenProps<
  WindRoutes,
  Route
>;

export type WindNavigation = StackNavigationProp<WindRoutes>;
