export const bills = {
  errors: {
    bill_limit:
      'Eine WG kann bis zu %{limit} offene Rechnungen haben. Bezahle oder lösche erst eine.',
    bill_already_paid: 'Jemand hat diese Rechnung schon als bezahlt markiert.',
    bill_is_paid: 'Diese Rechnung ist bezahlt. Nimm die Zahlung zurück, um etwas zu ändern.',
    bill_awaits_payment: 'Diese Rechnung kommt zurück, sobald die vorige als bezahlt markiert ist.',
    bill_not_paid: 'Markiere die Rechnung als bezahlt, bevor du sie aufteilst.',
    bill_not_your_payment: 'Nur wer bezahlt hat oder Admin ist, kann die Zahlung zurücknehmen.',
    bill_people_changed:
      'Seit dieser Aufteilung ist jemand ein- oder ausgezogen. Prüfe sie zuerst.',
    bill_amount_changed:
      'Die Beträge dieser Aufteilung ergeben nicht die gezahlte Summe. Prüfe sie zuerst.',
  },
  notices: {
    bill_due: { title: 'Rechnung fällig: %{name}', body: '%{amount}, am %{date} fällig.' },
    bill_overdue: {
      title: 'Rechnung überfällig: %{name}',
      body: '%{amount}, seit %{date} fällig.',
    },
    bill_paid: { title: 'Rechnung bezahlt: %{name}', body: '%{payer} hat %{amount} bezahlt.' },
  },
};
