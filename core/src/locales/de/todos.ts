export const todos = {
  errors: {
    todo_limit: 'Eine WG kann bis zu %{limit} offene To-dos haben. Erledige oder lösche erst eins.',
  },
  notices: {
    todo_done: { title: '%{actor} hat ein To-do abgehakt', body: '%{text}' },
    todo_assigned: { title: '%{actor} hat ein To-do für dich', body: '%{text}' },
  },
};
