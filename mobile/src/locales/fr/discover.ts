export const discover = {
  title: 'Découvrir',
  show: 'Afficher',
  filters: { all: 'Tout', offer: 'Offres', event: 'Sorties', blog: 'Blog' },
  types: { offer: 'Offre', event: 'Sortie', blog: 'Blog', banner: 'Pub' },
  emptyTitle: 'Rien pour l’instant',
  emptyMessage:
    'Des offres, des sorties et des articles sur la vie en coloc apparaîtront ici. Repasse bientôt.',
  howToClaim: 'Comment en profiter',
  code: 'Code promo',
  copyCode: 'Copier le code promo',
  validUntil: 'Valable jusqu’au %{date}',
  when: 'Quand',
  where: 'Où',
  open: {
    offer: 'Profiter de l’offre',
    event: 'Voir la page de la sortie',
    blog: 'Lire la suite',
    banner: 'En savoir plus',
  },
  adLabel: 'Pub : %{title}. %{summary}',
  removeAds: 'Retirer les pubs',
};
