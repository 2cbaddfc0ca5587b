export const forms = {
  editConflict:
    'Jemand hat das inzwischen geändert. Speichere erneut, um diese Änderungen durch deine zu ersetzen.',
};
