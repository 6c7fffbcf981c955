import type { Routes } from '../parts';

export const accountRoutes: Routes = () => {};
