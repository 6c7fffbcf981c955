import type { Routes } from '../parts';

export const forecastRoutes: Routes = () => {};
