export const inbox = {
  title: 'Inbox',
  markAllRead: 'Mark all read',
  unread: 'New',
  emptyTitle: 'All caught up',
  emptyMessage:
    'When a housemate adds an expense, checks off a to-do or it is your turn, you will see it here.',
  chooseNotices: 'Choose notifications',
  houseAndTime: '%{house} · %{time}',
  channelName: 'House activity and reminders',
  settings: {
    title: 'Notifications',
    chore: 'Chores',
    choreHint: 'When it is your turn',
    todo: 'To-dos',
    todoHint: 'Checked off, or assigned to you',
    bill: 'Bills',
    billHint: 'Coming due, or overdue',
    chat: 'Chat',
    chatHint: 'New messages',
    expense: 'Expenses',
    expenseHint: 'Costs and payments that involve you',
  },
  permission: {
    turnOn: 'Turn on reminders',
    turnOnHint: 'Hear about your turn, bills and messages.',
    blocked: 'Notifications are off',
    blockedOnPhone: 'Allow them in your phone’s settings. Until then, badges show what is new.',
    blockedInBrowser:
      'Allow them in your browser’s site settings. Until then, badges show what is new.',
    unsupported: 'This browser cannot show them. Badges show what is new.',
  },
};
