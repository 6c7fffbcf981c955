export { WindSeries as LazySeries } from './WindSeries';

/** A phone has the renderer built in, so there is nothing to fetch or to cancel. */
export const preloadSeries = (): (() => void) | undefined => undefined;
