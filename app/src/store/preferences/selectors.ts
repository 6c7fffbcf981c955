import type { WindUnit } from '@livewind/core';

import type { WindState } from '../index';

export const selectWindUnit = (
  state: Pick<WindState, 'preferences'>
): WindUnit => state.preferences.unit;
