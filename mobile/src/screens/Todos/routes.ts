import type { Routes } from '../../navigation/routeTypes';

export type TodosParams = {
  Todos: undefined;
};

export const todosRoutes: Routes<TodosParams> = {
  Todos: {
    path: 'todos',
    needs: 'house',
    load: async () => (await import('./TodosScreen')).TodosScreen,
  },
};
