export const todos = {
  errors: {
    todo_limit: 'A house can have up to %{limit} open to-dos. Finish or delete one first.',
  },
  notices: {
    todo_done: { title: '%{actor} checked off a to-do', body: '%{text}' },
    todo_assigned: { title: '%{actor} gave you a to-do', body: '%{text}' },
  },
};
