export const inbox = {
  title: 'Avisos',
  markAllRead: 'Marcar leídos',
  unread: 'Nuevo',
  emptyTitle: 'Nada nuevo',
  emptyMessage:
    'Cuando alguien añada un gasto o complete un pendiente, o cuando te toque una tarea, lo verás aquí.',
  chooseNotices: 'Elegir notificaciones',
  houseAndTime: '%{house} · %{time}',
  channelName: 'Actividad de la casa y recordatorios',
  settings: {
    title: 'Notificaciones',
    chore: 'Tareas',
    choreHint: 'Cuando te toca',
    todo: 'Pendientes',
    todoHint: 'Completados o asignados a ti',
    bill: 'Facturas',
    billHint: 'Por vencer o vencidas',
    chat: 'Chat',
    chatHint: 'Mensajes nuevos',
    expense: 'Gastos',
    expenseHint: 'Gastos y pagos en los que participas',
  },
  permission: {
    turnOn: 'Activar recordatorios',
    turnOnHint: 'Entérate de tus turnos, facturas y mensajes.',
    blocked: 'Notificaciones desactivadas',
    blockedOnPhone:
      'Permítelas en los ajustes del teléfono. Mientras tanto, verás las novedades marcadas en la app.',
    blockedInBrowser:
      'Permítelas para este sitio en los ajustes del navegador. Mientras tanto, verás las novedades marcadas en la app.',
    unsupported: 'Este navegador no puede mostrarlas. Verás las novedades marcadas en la app.',
  },
};
