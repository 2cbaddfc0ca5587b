export const inbox = {
  title: 'Mitteilungen',
  markAllRead: 'Alle gelesen',
  unread: 'Neu',
  emptyTitle: 'Nichts Neues',
  emptyMessage:
    'Hier siehst du, wenn jemand eine Ausgabe einträgt, ein To-do abhakt oder du dran bist.',
  chooseNotices: 'Mitteilungen auswählen',
  houseAndTime: '%{house} · %{time}',
  channelName: 'WG-Aktivität und Erinnerungen',
  settings: {
    title: 'Mitteilungen',
    chore: 'Putzplan',
    choreHint: 'Wenn du dran bist',
    todo: 'To-dos',
    todoHint: 'Abgehakt oder dir zugewiesen',
    bill: 'Rechnungen',
    billHint: 'Bald fällig oder überfällig',
    chat: 'Chat',
    chatHint: 'Neue Nachrichten',
    expense: 'Ausgaben',
    expenseHint: 'Kosten und Zahlungen, die dich betreffen',
  },
  permission: {
    turnOn: 'Erinnern lassen',
    turnOnHint: 'Verpasse keine Dienste, Rechnungen und Nachrichten.',
    blocked: 'Mitteilungen sind aus',
    blockedOnPhone:
      'Erlaube sie in den Einstellungen deines Handys. Bis dahin wird Neues in der App markiert.',
    blockedInBrowser:
      'Erlaube sie in den Website-Einstellungen deines Browsers. Bis dahin wird Neues in der App markiert.',
    unsupported: 'Dieser Browser kann sie nicht anzeigen. Neues wird in der App markiert.',
  },
};
