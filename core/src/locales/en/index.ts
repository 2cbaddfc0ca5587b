import { account } from './account';
import { balances } from './balances';
import { bills } from './bills';
import { chat } from './chat';
import { chores } from './chores';
import { common } from './common';
import { expenses } from './expenses';
import { houses } from './houses';
import { imports } from './imports';
import { photos } from './photos';
import { premium } from './premium';
import { todos } from './todos';

/** Text that app and server share: errors by code, notices by kind, and mail. */
export const en = {
  people: common.people,
  errors: {
    ...common.errors,
    ...account.errors,
    ...photos.errors,
    ...houses.errors,
    ...expenses.errors,
    ...balances.errors,
    ...imports.errors,
    ...todos.errors,
    ...chat.errors,
    ...chores.errors,
    ...bills.errors,
    ...premium.errors,
  },
  notices: {
    ...account.notices,
    ...photos.notices,
    ...houses.notices,
    ...expenses.notices,
    ...balances.notices,
    ...imports.notices,
    ...todos.notices,
    ...chat.notices,
    ...chores.notices,
    ...bills.notices,
    ...premium.notices,
  },
  mail: {
    ...account.mail,
    ...photos.mail,
    ...houses.mail,
    ...expenses.mail,
    ...balances.mail,
    ...imports.mail,
    ...todos.mail,
    ...chat.mail,
    ...chores.mail,
    ...bills.mail,
    ...premium.mail,
  },
};
