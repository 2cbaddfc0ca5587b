export const todos = {
  errors: {
    todo_limit:
      'Una casa puede tener hasta %{limit} pendientes por hacer. Completa o elimina alguno antes.',
  },
  notices: {
    todo_done: { title: '%{actor} completó un pendiente', body: '%{text}' },
    todo_assigned: { title: '%{actor} te asignó un pendiente', body: '%{text}' },
  },
};
