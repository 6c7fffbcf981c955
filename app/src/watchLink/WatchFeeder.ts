export const WatchFeeder = (): null => null;
