import { mergeAreas } from '../mergeAreas';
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

/** Text that app and server share. */
export const en = {
  people: common.people,
  ...mergeAreas(
    common,
    account,
    photos,
    houses,
    expenses,
    balances,
    imports,
    todos,
    chat,
    chores,
    bills,
    premium,
  ),
};
