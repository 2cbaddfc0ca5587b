export const expenses = {
  errors: {
    amount_empty: 'Saisis un montant.',
    amount_unreadable: 'Utilise seulement des chiffres et un séparateur décimal, comme 12,50.',
    amount_negative: 'Saisis le montant sans signe moins.',
    amount_zero: 'Le montant doit être supérieur à zéro.',
    amount_too_many_decimals: 'Il y a trop de décimales pour cette devise.',
    amount_too_large: 'Ce montant est trop élevé.',
    split_nobody: 'Choisis au moins une personne pour la répartition.',
    split_unknown_member: 'Une personne de cette répartition n’est pas dans la coloc.',
    split_repeated_member: 'Une personne figure deux fois dans cette répartition.',
    split_bad_share: 'Attribue un montant à chaque personne de la répartition.',
    split_bad_weight: 'Les parts sont des nombres entiers de 1 à 10 000.',
    split_sum_mismatch: 'Le total des parts doit être égal au montant.',
    expense_names_former_member:
      'Cette dépense concerne une personne qui n’est plus dans la coloc.',
    expense_not_yours: 'Il faut avoir payé, ou être admin, pour modifier cette dépense.',
    expense_is_deleted: 'Cette dépense a été supprimée. Restaure-la pour la modifier.',
    expense_currency_changed:
      'Cette dépense a été saisie en %{entered}, mais la coloc compte désormais en %{current}. Vérifie le montant et enregistre à nouveau.',
    expense_bill_unpaid:
      'La facture liée à cette dépense n’est plus payée. Marque-la comme payée pour la répartir à nouveau.',
    expense_bill_split_again: 'La facture liée à cette dépense a depuis été répartie à nouveau.',
  },
  notices: {
    expense_added: {
      title: '%{actor} a ajouté « %{title} »',
      body: 'Ta part est de %{share} sur %{amount}.',
    },
    expense_changed: {
      title: '%{actor} a modifié « %{title} »',
      body: 'Ta part est de %{share} sur %{amount}.',
    },
    expense_deleted: {
      title: '%{actor} a supprimé « %{title} »',
      body: 'Son montant de %{amount} ne compte plus.',
    },
    expense_restored: {
      title: '%{actor} a restauré « %{title} »',
      body: 'Ta part est de %{share} sur %{amount}.',
    },
    refund_added: {
      title: '%{actor} a ajouté le remboursement « %{title} »',
      body: 'Tu récupères %{share} sur %{amount}.',
    },
  },
};
