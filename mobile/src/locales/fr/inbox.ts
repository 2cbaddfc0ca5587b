export const inbox = {
  title: 'Activité',
  markAllRead: 'J’ai tout lu',
  unread: 'Nouveau',
  emptyTitle: 'Rien de nouveau',
  emptyMessage:
    'Quand quelqu’un ajoute une dépense, coche une tâche, ou que c’est ton tour, tu le vois ici.',
  chooseNotices: 'Choisir mes notifications',
  houseAndTime: '%{house} · %{time}',
  channelName: 'Activité de la coloc et rappels',
  settings: {
    title: 'Notifications',
    chore: 'Corvées',
    choreHint: 'Quand c’est ton tour',
    todo: 'Tâches à faire',
    todoHint: 'Cochées, ou qu’on te confie',
    bill: 'Factures',
    billHint: 'Bientôt à payer ou en retard',
    chat: 'Chat',
    chatHint: 'Nouveaux messages',
    expense: 'Dépenses',
    expenseHint: 'Frais et paiements qui te concernent',
  },
  permission: {
    turnOn: 'Activer les rappels',
    turnOnHint: 'Ne rate ni ton tour, ni les factures, ni les messages.',
    blocked: 'Notifications désactivées',
    blockedOnPhone:
      'Autorise-les dans les réglages de ton téléphone. En attendant, des pastilles signalent les nouveautés.',
    blockedInBrowser:
      'Autorise-les pour ce site dans les réglages de ton navigateur. En attendant, des pastilles signalent les nouveautés.',
    unsupported: 'Ce navigateur ne peut pas les afficher. Des pastilles signalent les nouveautés.',
  },
};
