export const reminders = {
  dueToday: 'Son gün bugün',
  dueTomorrow: 'Son gün yarın',
  dueOn: 'Son gün %{date}',
  overdue: { one: '%{count} gün gecikti', other: '%{count} gün gecikti' },
  byEmail: 'E-postayla hatırlat',
  byEmailHint: 'Ev işlerin ve evin faturaları, saat 09.00’da',
};
