export const reminders = {
  dueToday: 'Heute fällig',
  dueTomorrow: 'Morgen fällig',
  dueOn: 'Fällig am %{date}',
  overdue: { one: '%{count} Tag überfällig', other: '%{count} Tage überfällig' },
  byEmail: 'Erinnerungen per E-Mail',
  byEmailHint: 'Deine Aufgaben und die Rechnungen der WG, um 9 Uhr',
};
