import { type GearFields, stampAfter } from '@livewind/core';

import { syncAccount } from '../account/syncAccount';
import { selectNow } from '../connection/selectors';
import type { WindThunk } from '../index';
import { selectGearVersions } from './selectors';
import { gearChanged } from './slice';

/** Adds or edits an item, or deletes it when there are no fields. The list changes at once, offline too. */
export const changeGear =
  (id: string, fields: GearFields | null): WindThunk =>
  (dispatch, getState) => {
    const edited = selectGearVersions(getState()).find(
      (version) => version.id === id
    );
    const updatedAt = stampAfter(edited, selectNow(getState()));
    dispatch(
      gearChanged(
        fields
          ? { ...fields, id, updatedAt, deleted: false }
          : { id, updatedAt, deleted: true }
      )
    );
    void dispatch(syncAccount());
  };
