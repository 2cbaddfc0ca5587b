export const reminders = {
  dueToday: 'Pour aujourd’hui',
  dueTomorrow: 'Pour demain',
  dueOn: 'Pour le %{date}',
  overdue: { one: '%{count} jour de retard', other: '%{count} jours de retard' },
  byEmail: 'Rappels par e-mail',
  byEmailHint: 'Tes corvées et les factures de la coloc, à 9 h',
};
