import type { FeedId } from '@livewind/core';

import { arso } from './arso';
import { dhmz } from './dhmz';
import { dmi } from './dmi';
import type { Feed } from './feed';
import { meteofrance } from './meteofrance';
import { openwindmap } from './openwindmap';

/** A feed that is listed in core and has no reader here fails the type check. */
export const FEEDS: Record<FeedId, Feed> = {
  meteofrance,
  dmi,
  arso,
  dhmz,
  openwindmap,
};
