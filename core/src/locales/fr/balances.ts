export const balances = {
  errors: {
    settlement_to_self: 'Choisis deux personnes différentes.',
    settlement_not_yours: 'Il faut être admin, ou avoir envoyé ou reçu ce paiement, pour faire ça.',
    already_recorded: 'Ce paiement est déjà enregistré.',
    balances_changed: 'Les soldes ont changé et ce virement n’est plus proposé.',
    forgive_not_yours: 'Seule la personne à qui l’argent est dû peut effacer une dette.',
    forgive_too_much: 'C’est plus que la somme due.',
    nudge_not_owed: 'Cette personne n’a aucun virement à te faire.',
    nudge_no_account: 'Cette personne n’est pas joignable dans l’appli.',
    nudge_already_sent: 'Tu lui as déjà envoyé un rappel aujourd’hui.',
    iban_invalid: 'Cet IBAN n’est pas valide. Vérifie ta saisie.',
  },
  notices: {
    settlement_recorded: {
      title: '%{actor} a enregistré un paiement',
      body: '%{from} a versé %{amount} à %{to}.',
    },
    settlement_forgiven: {
      title: 'Dette effacée',
      body: '%{to} a fait cadeau de %{amount} à %{from}.',
    },
    settlement_undone: {
      title: '%{actor} a retiré un paiement',
      body: 'La somme de %{amount} versée par %{from} à %{to} ne compte plus.',
    },
    nudge: {
      title: '%{actor} t’envoie un rappel',
      body: 'Pense à m’envoyer %{amount} quand tu as un moment.',
    },
  },
};
