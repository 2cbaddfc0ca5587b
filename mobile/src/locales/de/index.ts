import { de as shared } from '@evenhouse/core/locales/de/index';
import type { Catalog } from '../catalogs';
import { auth } from './auth';
import { balances } from './balances';
import { bills } from './bills';
import { chat } from './chat';
import { chores } from './chores';
import { common } from './common';
import { discover } from './discover';
import { expenses } from './expenses';
import { forms } from './forms';
import { houses } from './houses';
import { imports } from './imports';
import { inbox } from './inbox';
import { photos } from './photos';
import { premium } from './premium';
import { reminders } from './reminders';
import { settings } from './settings';
import { stats } from './stats';
import { sync } from './sync';
import { todos } from './todos';

export const de: Catalog = {
  ...shared,
  common,
  auth,
  balances,
  bills,
  chat,
  chores,
  discover,
  expenses,
  forms,
  houses,
  imports,
  inbox,
  photos,
  premium,
  reminders,
  settings,
  stats,
  sync,
  todos,
};
