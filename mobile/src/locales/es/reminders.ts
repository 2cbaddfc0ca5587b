export const reminders = {
  dueToday: 'Para hoy',
  dueTomorrow: 'Para mañana',
  dueOn: 'Para el %{date}',
  overdue: { one: '%{count} día de retraso', other: '%{count} días de retraso' },
  byEmail: 'Recordatorios por correo',
  byEmailHint: 'Tus tareas y las facturas de la casa, a las 09:00',
};
