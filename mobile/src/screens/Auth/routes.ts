import type { Routes } from '../../navigation/routeTypes';

export type AuthParams = {
  SignIn: undefined;
};

export const authRoutes: Routes<AuthParams> = {};
