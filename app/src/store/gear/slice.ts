import {
  activeGearSchema,
  type GearVersion,
  gearVersionSchema,
  judgeGearChange,
  listedGear,
  mergeGear,
} from '@livewind/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { sessionLapsed } from '../accountEvents';

const refusalSchema = z.object({
  item: activeGearSchema,
  why: z.enum(['overLimit', 'invalid']),
});
export type GearRefusal = z.infer<typeof refusalSchema>;

export const gearSchema = z.object({
  /** The server's last answer; null before the first. */
  synced: z.array(gearVersionSchema).nullable(),
  /** One change per item, in the order of sending. */
  unsent: z.array(gearVersionSchema),
  refusals: z.array(refusalSchema),
});
type Gear = z.infer<typeof gearSchema>;

const initialState: Gear = { synced: null, unsent: [], refusals: [] };

const dropRefusal = (state: Gear, id: string): void => {
  state.refusals = state.refusals.filter(({ item }) => item.id !== id);
};

const refuse = (
  state: Gear,
  item: GearVersion,
  why: GearRefusal['why']
): void => {
  dropRefusal(state, item.id);
  if (!item.deleted) state.refusals.push({ item, why });
};

/** Says whether it was still waiting: the rider may have changed the item again meanwhile. */
const stopSending = (state: Gear, sent: GearVersion): boolean => {
  const at = state.unsent.findIndex(
    ({ id, updatedAt }) => id === sent.id && updatedAt === sent.updatedAt
  );
  if (at >= 0) state.unsent.splice(at, 1);
  return at >= 0;
};

/** Judges the waiting changes as the server would, so that the list never shows more than it can hold. */
const judgeUnsent = (state: Gear): void => {
  let versions: GearVersion[] = state.synced ?? [];
  // Deletes go first, as they make room.
  const changes = state.unsent.sort(
    (a, b) => Number(b.deleted) - Number(a.deleted)
  );
  state.unsent = [];
  for (const change of changes) {
    const held = versions.find(({ id }) => id === change.id);
    const verdict = judgeGearChange(change, held, listedGear(versions).length);
    if (verdict === 'overLimit') refuse(state, change, verdict);
    if (verdict !== 'taken') continue;
    state.unsent.push(change);
    versions = mergeGear(versions, [change]);
  }
};

const slice = createSlice({
  name: 'gear',
  initialState,
  reducers: {
    gearChanged: (state, { payload }: PayloadAction<GearVersion>) => {
      state.unsent = mergeGear(state.unsent, [payload]);
      dropRefusal(state, payload.id);
      judgeUnsent(state);
    },
    gearAnswered: (
      state,
      { payload }: PayloadAction<{ items: GearVersion[]; sent?: GearVersion }>
    ) => {
      state.synced = payload.items;
      if (payload.sent) stopSending(state, payload.sent);
      judgeUnsent(state);
    },
    gearRefused: (
      state,
      { payload }: PayloadAction<{ sent: GearVersion; why: GearRefusal['why'] }>
    ) => {
      if (stopSending(state, payload.sent))
        refuse(state, payload.sent, payload.why);
    },
    refusalDismissed: (state, { payload }: PayloadAction<string>) =>
      dropRefusal(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionLapsed, (state) => {
      state.synced = null;
    }),
});

export const { gearChanged, gearAnswered, gearRefused, refusalDismissed } =
  slice.actions;
export const gearReducer = slice.reducer;
