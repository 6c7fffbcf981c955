import { useEffect, useReducer } from 'react';

import type { Stop } from '@device/foreground';
import { fetchFrames } from '@network/replay';

import { useWindDispatch, useWindSelector } from '../hooks';
import type { WindThunk } from '../index';
import { selectIsDemo } from '../stations/selectors';
import {
  framesAnswered,
  framesFailed,
  framesWanted,
  type MapFrame,
  replayClosed,
} from './slice';

interface Frames {
  /** Empty until the first answer. They stay while they are loaded again, and if that fails. */
  frames: MapFrame[];
  failed: boolean;
  reload: () => void;
}

const loadFrames = (): WindThunk<Stop> => (dispatch) => {
  const request = new AbortController();
  dispatch(framesWanted());
  fetchFrames(request.signal).then(
    (frames) => dispatch(framesAnswered(frames)),
    () => request.signal.aborted || dispatch(framesFailed())
  );
  return () => request.abort();
};

/** The replay's frames, for as long as the caller is on screen. */
export const useFrames = (): Frames => {
  const dispatch = useWindDispatch();
  const isDemo = useWindSelector(selectIsDemo);
  const [loads, reload] = useReducer((count: number) => count + 1, 1);
  useEffect(() => dispatch(loadFrames()), [dispatch, isDemo, loads]);
  useEffect(() => () => void dispatch(replayClosed()), [dispatch]);
  return {
    frames: useWindSelector(({ replay }) => replay.frames),
    failed: useWindSelector(({ replay }) => replay.failed),
    reload,
  };
};
