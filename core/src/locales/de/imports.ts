export const imports = {
  errors: {
    import_not_utf8:
      'Diese Datei ist kein UTF-8-Text. Exportiere sie erneut oder speichere sie in deiner Tabellenkalkulation als „CSV UTF-8“.',
    import_not_an_export:
      'Das ist kein Splitwise-Export: Nötig sind eine Kopfzeile und dann Zeilen mit Datum, Beschreibung, Kategorie, Kosten, Währung und einer Spalte pro Person.',
    import_broken_quotes: 'In Zeile %{line} ist ein Anführungszeichen nicht richtig geschlossen.',
    import_too_many_rows:
      'Diese Datei hat mehr als %{limit} Zeilen. Importiere sie in mehreren Teilen.',
    import_too_many_people: 'Diese Datei hat Spalten für mehr als %{limit} Personen.',
    import_needs_date_order:
      'In „%{text}“ sind Tag und Monat nicht zu unterscheiden. Wähle, was gemeint ist.',
    import_needs_rate: 'Einige Zeilen sind in %{currency}. Gib einen Kurs an oder lass sie weg.',
    import_has_unreadable:
      'Zeile %{line} ist nicht lesbar. Korrigiere die Datei oder lass solche Zeilen weg.',
    import_has_vanished:
      'In dieser Datei fehlen Zeilen eines früheren Imports. Wähle, ob sie entfernt werden sollen.',
    import_bad_matches: 'Ordne jede Spalte einer Person dieser WG zu.',
    row_wrong_width: 'Diese Zeile hat nicht genau einen Betrag pro Person.',
    row_bad_date: '„%{text}“ ist kein Datum.',
    row_bad_currency: '„%{text}“ ist kein Währungscode.',
    row_unreadable_amount: '„%{text}“ ist kein Betrag.',
    row_ambiguous_amount:
      '„%{text}“ kann Tausender oder Nachkommastellen meinen. Schreib den Betrag ohne Tausendertrennzeichen.',
    row_no_cost: 'In dieser Zeile fehlen die Kosten.',
    row_too_large: 'Der Betrag dieser Zeile ist zu hoch.',
    row_other_currency: '„%{title}“ ist in %{currency} und wird ohne Kurs weggelassen.',
    row_converted: '„%{title}“ wird zum Kurs %{rate} aus %{currency} umgerechnet.',
    row_no_effect:
      '„%{title}“ nennt keine zahlende Person, ändert keinen Saldo und wird weggelassen.',
    row_unlisted_person:
      'An „%{title}“ ist jemand ohne eigene Spalte beteiligt. Dieser Anteil geht an ein zusätzliches ehemaliges Mitglied.',
    row_several_payers: '„%{title}“ haben mehrere bezahlt. Daraus wird je eine Ausgabe.',
    row_cost_adjusted:
      'Die Kosten von „%{title}“ passen nicht zu den Einzelbeträgen und werden an diese angepasst.',
    row_rounded: '„%{title}“ hat mehr Nachkommastellen als %{currency} und wird gerundet.',
    row_title_shortened: 'Der Titel wird auf „%{title}“ gekürzt.',
  },
  notices: {
    import_added: {
      title: '%{actor} hat Ausgaben importiert',
      body: {
        one: '%{count} Zeile wurde zu „%{house}“ hinzugefügt.',
        other: '%{count} Zeilen wurden zu „%{house}“ hinzugefügt.',
      },
    },
    import_removed: {
      title: '%{actor} hat einen Import zurückgenommen',
      body: {
        one: '%{count} Zeile wurde aus „%{house}“ entfernt.',
        other: '%{count} Zeilen wurden aus „%{house}“ entfernt.',
      },
    },
  },
};
