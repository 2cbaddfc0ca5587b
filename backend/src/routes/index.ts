import { authRouter } from './auth';
import { balancesRouter } from './balances';
import { billsRouter } from './bills';
import { choresRouter } from './chores';
import { contentRouter } from './content';
import { expensesRouter } from './expenses';
import { historyRouter } from './history';
import { housesRouter } from './houses';
import { importsRouter } from './imports';
import { invitesRouter } from './invites';
import { meRouter } from './me';
import { membersRouter } from './members';
import { messagesRouter } from './messages';
import { notificationsRouter } from './notifications';
import { openApiRoute } from './openapi';
import { paymentDetailsRouter } from './paymentDetails';
import { photosRouter } from './photos';
import { premiumRouter } from './premium';
import { remindersRouter } from './reminders';
import { settlementsRouter } from './settlements';
import { socialRouter } from './social';
import { statementsRouter } from './statements';
import { statsRouter } from './stats';
import { todosRouter } from './todos';
import type { Route } from './route';

const resourceRoutes: Route[] = [
  ...expensesRouter,
  ...balancesRouter,
  ...statsRouter,
  ...authRouter,
  ...meRouter,
  ...socialRouter,
  ...photosRouter,
  ...housesRouter,
  ...membersRouter,
  ...invitesRouter,
  ...historyRouter,
  ...settlementsRouter,
  ...statementsRouter,
  ...paymentDetailsRouter,
  ...importsRouter,
  ...todosRouter,
  ...messagesRouter,
  ...notificationsRouter,
  ...choresRouter,
  ...billsRouter,
  ...remindersRouter,
  ...premiumRouter,
  ...contentRouter,
];

export const allRoutes: Route[] = [...resourceRoutes, openApiRoute(resourceRoutes)];
