export const forms = {
  editConflict:
    'Quelqu’un d’autre a fait des modifications entre-temps. Enregistre à nouveau pour les remplacer par les tiennes.',
};
