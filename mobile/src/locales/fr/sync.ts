export const sync = {
  offline: 'Hors ligne · synchronisé %{ago}',
  slow: 'Mise à jour · synchronisé %{ago}',
  needsConnection: 'Il faut une connexion. Réessaie quand tu seras en ligne.',
  storageFull: 'Impossible d’enregistrer : le stockage de cet appareil est plein.',
  pending: 'En attente',
  refused: 'Non envoyé : %{reason}',
  discarded: 'Abandonné',
  stranded: 'Non envoyé',
  untitled: 'Élément non envoyé',
  houseLost: 'Vous n’êtes plus membre de %{house}.',
  otherHouse: 'Changer de colocation',
};
