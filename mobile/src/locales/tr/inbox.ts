export const inbox = {
  title: 'Bildirimler',
  markAllRead: 'Tümü okundu',
  unread: 'Yeni',
  emptyTitle: 'Yeni bir şey yok',
  emptyMessage:
    'Bir ev arkadaşın harcama eklediğinde, görev tamamladığında veya sıra sana geldiğinde burada görürsün.',
  chooseNotices: 'Bildirimleri seç',
  houseAndTime: '%{house} · %{time}',
  channelName: 'Evdeki gelişmeler ve hatırlatmalar',
  settings: {
    title: 'Bildirimler',
    chore: 'Ev işleri',
    choreHint: 'Sıra sana geldiğinde',
    todo: 'Görevler',
    todoHint: 'Tamamlanan veya sana verilenler',
    bill: 'Faturalar',
    billHint: 'Yaklaşan veya gecikenler',
    chat: 'Sohbet',
    chatHint: 'Yeni mesajlar',
    expense: 'Harcamalar',
    expenseHint: 'Seni ilgilendiren harcama ve ödemeler',
  },
  permission: {
    turnOn: 'Hatırlatmaları aç',
    turnOnHint: 'Sıranı, faturaları ve mesajları kaçırma.',
    blocked: 'Bildirimler kapalı',
    blockedOnPhone:
      'Telefonunun ayarlarından izin ver. O zamana kadar yenilikleri rozetler gösterir.',
    blockedInBrowser:
      'Tarayıcının site ayarlarından izin ver. O zamana kadar yenilikleri rozetler gösterir.',
    unsupported: 'Bu tarayıcı bildirim gösteremiyor. Yenilikleri rozetler gösterir.',
  },
};
