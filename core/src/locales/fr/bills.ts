export const bills = {
  errors: {
    bill_limit:
      'Une coloc peut avoir jusqu’à %{limit} factures à payer. Paies-en ou supprimes-en une d’abord.',
    bill_already_paid: 'Quelqu’un a déjà marqué cette facture comme payée.',
    bill_is_paid: 'Cette facture est payée. Retire le paiement pour la modifier.',
    bill_awaits_payment: 'Cette facture reviendra quand la précédente sera marquée comme payée.',
    bill_not_paid: 'Marque cette facture comme payée avant de la répartir.',
    bill_not_your_payment: 'Il faut avoir payé, ou être admin, pour retirer un paiement.',
    bill_people_changed:
      'Quelqu’un a emménagé ou déménagé depuis le choix de cette répartition. Vérifie-la d’abord.',
    bill_amount_changed:
      'Le total de cette répartition ne correspond pas au montant payé. Vérifie-la d’abord.',
  },
  notices: {
    bill_due: { title: 'Facture à payer : %{name}', body: '%{amount} à régler pour le %{date}.' },
    bill_overdue: {
      title: 'Facture en retard : %{name}',
      body: 'Il fallait régler %{amount} pour le %{date}.',
    },
    bill_paid: { title: 'Facture payée : %{name}', body: '%{payer} a payé %{amount}.' },
  },
};
