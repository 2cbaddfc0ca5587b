import { authRoutes, type AuthParams } from '../screens/Auth/routes';
import { balancesRoutes, type BalancesParams } from '../screens/Balances/routes';
import { billsRoutes, type BillsParams } from '../screens/Bills/routes';
import { chatRoutes, type ChatParams } from '../screens/Chat/routes';
import { choresRoutes, type ChoresParams } from '../screens/Chores/routes';
import { discoverRoutes, type DiscoverParams } from '../screens/Discover/routes';
import { expensesRoutes, type ExpensesParams } from '../screens/Expenses/routes';
import { housesRoutes, type HousesParams } from '../screens/Houses/routes';
import { importsRoutes, type ImportsParams } from '../screens/Imports/routes';
import { inboxRoutes, type InboxParams } from '../screens/Inbox/routes';
import { premiumRoutes, type PremiumParams } from '../screens/Premium/routes';
import { settingsRoutes, type SettingsParams } from '../screens/Settings/routes';
import { todosRoutes, type TodosParams } from '../screens/Todos/routes';
import type { RouteDefinition, Routes } from './routeTypes';

export type ScreenParams = AuthParams &
  BalancesParams &
  BillsParams &
  ChatParams &
  ChoresParams &
  DiscoverParams &
  ExpensesParams &
  HousesParams &
  ImportsParams &
  InboxParams &
  PremiumParams &
  SettingsParams &
  TodosParams;

export const routes: Routes<ScreenParams> = {
  ...authRoutes,
  ...balancesRoutes,
  ...billsRoutes,
  ...chatRoutes,
  ...choresRoutes,
  ...discoverRoutes,
  ...expensesRoutes,
  ...housesRoutes,
  ...importsRoutes,
  ...inboxRoutes,
  ...premiumRoutes,
  ...settingsRoutes,
  ...todosRoutes,
};

export function routeNamed(name: string): RouteDefinition | undefined {
  return routes[name as keyof ScreenParams];
}
