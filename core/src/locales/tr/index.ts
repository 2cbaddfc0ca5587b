import type { CoreCatalog } from '../catalog';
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

export const tr: CoreCatalog = {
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
