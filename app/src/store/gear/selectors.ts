import {
  GEAR_LIMIT,
  type GearVersion,
  listedGear,
  mergeGear,
} from '@livewind/core';
import { createSelector } from '@reduxjs/toolkit';

import type { WindState } from '../index';
import type { GearRefusal } from './slice';

export const selectUnsentGear = (state: WindState): GearVersion[] =>
  state.account.gear.unsent;

/** The server's list under this device's changes, tombstones included. */
export const selectGearVersions = createSelector(
  [(state: WindState) => state.account.gear.synced, selectUnsentGear],
  (synced, unsent): GearVersion[] => mergeGear(synced ?? [], unsent)
);

export const selectGearList = createSelector(selectGearVersions, listedGear);

export const selectGearIsFull = (state: WindState): boolean =>
  selectGearList(state).length >= GEAR_LIMIT;

export const selectGearLoaded = (state: WindState): boolean =>
  state.account.gear.synced !== null;

export const selectGearRefusals = (state: WindState): GearRefusal[] =>
  state.account.gear.refusals;
