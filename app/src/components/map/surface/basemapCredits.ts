import type { Credited } from '@components/wind/SourceCredit';

/** Google's map shows its own credit. */
export const BASEMAP_CREDITS: Credited[] = [];
