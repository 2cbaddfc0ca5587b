export const premium = {
  title: 'Premium',
  headline: 'Pour y voir plus clair',
  pitch: 'Dépenses, corvées, factures et chat restent gratuits. Premium ajoute les petits plus.',
  benefits: {
    stats: { title: 'Graphiques et statistiques', text: 'Vois où va l’argent.' },
    share: { title: 'Partage tes graphiques', text: 'En image, dans l’appli de ton choix.' },
    photos: { title: 'Photos jointes', text: 'Sur les dépenses, les factures et dans le chat.' },
    noAds: { title: 'Sans pub', text: 'Plus de bannière au-dessus des onglets.' },
  },
  plans: 'Choisis une formule',
  packages: {
    month: {
      title: 'Mensuel',
      terms: 'Renouvelé chaque mois',
      buy: 'S’abonner pour %{price}/mois',
    },
    year: { title: 'Annuel', terms: 'Renouvelé chaque année', buy: 'S’abonner pour %{price}/an' },
    lifetime: { title: 'À vie', terms: 'Un seul paiement', buy: 'Acheter pour %{price}' },
  },
  cancelAnytime:
    'L’abonnement se renouvelle tant que tu ne le résilies pas dans les réglages de la boutique.',
  restore: 'Restaurer les achats',
  unavailableTitle: 'Achats indisponibles',
  unavailable: 'La personne qui gère ce serveur Evenhouse peut activer Premium sur ton compte.',
  cancelled: 'L’achat a été annulé. Rien ne t’a été facturé.',
  failed: 'L’achat n’a pas abouti. Réessaie ou utilise un autre moyen de paiement.',
  nothingToRestore: 'La boutique n’a aucun achat à restaurer.',
  restoreFailed: 'Impossible de joindre la boutique. Réessaie dans un instant.',
  unconfirmed:
    'La boutique a enregistré ton achat, mais nous n’avons pas encore pu le confirmer. Touche « Restaurer les achats » dans un instant ; tu ne paieras pas deux fois.',
  welcome: 'Premium est activé. Profites-en !',
  activeHeadline: 'Tu as Premium',
  activeUntil: 'Actif jusqu’au %{date}.',
  activeForGood: 'Sans date de fin.',
};
