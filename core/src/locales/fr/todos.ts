export const todos = {
  errors: {
    todo_limit:
      'Une coloc peut avoir jusqu’à %{limit} tâches à faire. Termines-en ou supprimes-en une d’abord.',
  },
  notices: {
    todo_done: { title: '%{actor} a coché une tâche', body: '%{text}' },
    todo_assigned: { title: '%{actor} t’a confié une tâche', body: '%{text}' },
  },
};
