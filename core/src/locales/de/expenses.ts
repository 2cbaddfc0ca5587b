export const expenses = {
  errors: {
    amount_empty: 'Gib einen Betrag ein.',
    amount_unreadable: 'Verwende nur Ziffern und ein Dezimalzeichen, etwa 12,50.',
    amount_negative: 'Gib den Betrag ohne Minuszeichen ein.',
    amount_zero: 'Der Betrag muss größer als null sein.',
    amount_too_many_decimals: 'Zu viele Nachkommastellen für diese Währung.',
    amount_too_large: 'Der Betrag ist zu hoch.',
    split_nobody: 'Wähle mindestens eine Person, die mitzahlt.',
    split_unknown_member: 'Jemand in dieser Aufteilung gehört nicht zur WG.',
    split_repeated_member: 'Jemand steht doppelt in dieser Aufteilung.',
    split_bad_share: 'Gib für alle Beteiligten einen Betrag an.',
    split_bad_weight: 'Anteile sind ganze Zahlen von 1 bis 10.000.',
    split_sum_mismatch: 'Die Anteile müssen zusammen den Betrag ergeben.',
    expense_names_former_member: 'Hier ist eine Person dabei, die nicht mehr in der WG ist.',
    expense_not_yours: 'Nur wer bezahlt hat oder Admin ist, kann diese Ausgabe ändern.',
    expense_is_deleted: 'Diese Ausgabe wurde gelöscht. Stell sie zum Bearbeiten wieder her.',
    expense_currency_changed:
      'Das wurde in %{entered} eingetragen, die WG rechnet aber jetzt in %{current}. Prüfe den Betrag und speichere erneut.',
    expense_bill_unpaid:
      'Die Rechnung zu dieser Ausgabe ist wieder offen. Markiere sie als bezahlt, um sie neu aufzuteilen.',
    expense_bill_split_again: 'Die Rechnung zu dieser Ausgabe wurde inzwischen neu aufgeteilt.',
  },
  notices: {
    expense_added: {
      title: '%{actor} hat „%{title}“ hinzugefügt',
      body: 'Dein Anteil an %{amount} beträgt %{share}.',
    },
    expense_changed: {
      title: '%{actor} hat „%{title}“ geändert',
      body: 'Dein Anteil an %{amount} beträgt %{share}.',
    },
    expense_deleted: {
      title: '%{actor} hat „%{title}“ gelöscht',
      body: 'Der Betrag von %{amount} zählt nicht mehr.',
    },
    expense_restored: {
      title: '%{actor} hat „%{title}“ wiederhergestellt',
      body: 'Dein Anteil an %{amount} beträgt %{share}.',
    },
    refund_added: {
      title: '%{actor} hat die Erstattung „%{title}“ hinzugefügt',
      body: 'Du bekommst %{share} von %{amount} zurück.',
    },
  },
};
