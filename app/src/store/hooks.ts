import { useDispatch, useSelector } from 'react-redux';

import type { WindDispatch, WindState } from './index';

export const useWindDispatch = useDispatch.withTypes<WindDispatch>();
export const useWindSelector = useSelector.withTypes<WindState>();
