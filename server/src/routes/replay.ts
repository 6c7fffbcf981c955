import type { Routes } from '../parts';

export const replayRoutes: Routes = () => {};
