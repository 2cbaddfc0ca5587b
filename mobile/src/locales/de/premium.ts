export const premium = {
  title: 'Premium',
  headline: 'Alles im Blick',
  pitch:
    'Aufteilen, Putzplan, Rechnungen und Chat sind immer kostenlos. Premium bringt die Extras.',
  benefits: {
    stats: { title: 'Diagramme und Statistiken', text: 'Sieh, wohin das Geld geht.' },
    share: { title: 'Diagramme teilen', text: 'Als Bild, über jede App.' },
    photos: { title: 'Fotos anhängen', text: 'Bei Ausgaben, Rechnungen und im Chat.' },
    noAds: { title: 'Keine Werbung', text: 'Das Banner über den Tabs verschwindet.' },
  },
  plans: 'Tarif wählen',
  packages: {
    month: {
      title: 'Monatlich',
      terms: 'Verlängert sich jeden Monat',
      buy: 'Für %{price} im Monat abonnieren',
    },
    year: {
      title: 'Jährlich',
      terms: 'Verlängert sich jedes Jahr',
      buy: 'Für %{price} im Jahr abonnieren',
    },
    lifetime: { title: 'Für immer', terms: 'Einmal zahlen', buy: 'Für %{price} kaufen' },
  },
  cancelAnytime: 'Ein Abo verlängert sich, bis du es in den Einstellungen des Stores kündigst.',
  restore: 'Käufe wiederherstellen',
  unavailableTitle: 'Käufe sind nicht möglich',
  unavailable: 'Wer diesen Evenhouse-Server betreibt, kann Premium für dein Konto freischalten.',
  cancelled: 'Der Kauf wurde abgebrochen. Dir wurde nichts berechnet.',
  failed: 'Der Kauf hat nicht geklappt. Versuch es erneut oder nutze eine andere Zahlungsart.',
  nothingToRestore: 'Im Store gibt es keinen früheren Kauf.',
  restoreFailed: 'Der Store ist nicht erreichbar. Versuch es gleich noch einmal.',
  unconfirmed:
    'Dein Kauf ist im Store angekommen, aber wir konnten ihn noch nicht bestätigen. Tippe gleich auf „Käufe wiederherstellen“. Du zahlst nicht doppelt.',
  welcome: 'Premium ist aktiv. Viel Spaß!',
  activeHeadline: 'Du hast Premium',
  activeUntil: 'Es ist bis %{date} aktiv.',
  activeForGood: 'Es läuft unbegrenzt.',
};
