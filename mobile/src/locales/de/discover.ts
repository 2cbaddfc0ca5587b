export const discover = {
  title: 'Entdecken',
  show: 'Filter',
  filters: { all: 'Alle', offer: 'Angebote', event: 'Events', blog: 'Blog' },
  types: { offer: 'Angebot', event: 'Event', blog: 'Blog', banner: 'Anzeige' },
  emptyTitle: 'Noch nichts da',
  emptyMessage:
    'Hier erscheinen Angebote, Events und Artikel rund ums WG-Leben. Schau bald wieder rein.',
  howToClaim: 'So löst du es ein',
  code: 'Rabattcode',
  copyCode: 'Rabattcode kopieren',
  validUntil: 'Gültig bis %{date}',
  when: 'Wann',
  where: 'Wo',
  open: { offer: 'Zum Angebot', event: 'Zum Event', blog: 'Weiterlesen', banner: 'Mehr erfahren' },
  adLabel: 'Anzeige: %{title}. %{summary}',
  removeAds: 'Werbung entfernen',
};
