export const reminders = {
  dueToday: 'Due today',
  dueTomorrow: 'Due tomorrow',
  dueOn: 'Due %{date}',
  overdue: { one: '%{count} day overdue', other: '%{count} days overdue' },
  byEmail: 'Reminders by e-mail',
  byEmailHint: 'Your chores and the house’s bills, at 09:00',
};
