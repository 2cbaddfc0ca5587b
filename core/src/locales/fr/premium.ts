export const premium = {
  errors: {
    premium_required: 'Cette fonction fait partie d’Evenhouse Premium.',
    purchases_unavailable: 'Les achats ne sont pas disponibles ici.',
    receipt_rejected: 'La boutique n’a pas confirmé cet achat.',
    receipt_unchecked:
      'Impossible de joindre la boutique pour confirmer cet achat. Utilise « Restaurer les achats » dans un instant.',
    purchase_expired: 'Cet abonnement a pris fin.',
    purchase_taken: 'Cet achat appartient à un autre compte Evenhouse.',
    invalid_link: 'Saisis un lien qui commence par http:// ou https://.',
    body_or_link_required: 'Ajoute un texte ou un lien.',
  },
};
