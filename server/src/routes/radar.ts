import type { Routes } from '../parts';

export const radarRoutes: Routes = () => {};
