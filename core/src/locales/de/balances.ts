export const balances = {
  errors: {
    settlement_to_self: 'Wähle zwei verschiedene Personen.',
    settlement_not_yours: 'Das können nur die beiden Beteiligten oder ein Admin.',
    already_recorded: 'Diese Zahlung ist schon eingetragen.',
    balances_changed:
      'Die Salden haben sich geändert. Diese Überweisung wird nicht mehr vorgeschlagen.',
    forgive_not_yours: 'Schulden kann nur erlassen, wem das Geld zusteht.',
    forgive_too_much: 'Das ist mehr, als offen ist.',
    nudge_not_owed: 'Diese Person muss dir nichts überweisen.',
    nudge_no_account: 'Diese Person ist in der App nicht erreichbar.',
    nudge_already_sent: 'Du hast diese Person heute schon erinnert.',
    iban_invalid: 'Das ist keine gültige IBAN. Prüfe sie auf Tippfehler.',
  },
  notices: {
    settlement_recorded: {
      title: '%{actor} hat eine Zahlung eingetragen',
      body: '%{from} hat %{amount} an %{to} gezahlt.',
    },
    settlement_forgiven: {
      title: 'Schulden wurden erlassen',
      body: '%{to} verzichtet auf %{amount} von %{from}.',
    },
    settlement_undone: {
      title: '%{actor} hat eine Zahlung zurückgenommen',
      body: 'Die Zahlung über %{amount} von %{from} an %{to} zählt nicht mehr.',
    },
    nudge: {
      title: 'Eine Erinnerung von %{actor}',
      body: 'Bitte überweise bei Gelegenheit %{amount}.',
    },
  },
};
