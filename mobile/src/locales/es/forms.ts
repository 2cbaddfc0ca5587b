export const forms = {
  editConflict:
    'Otra persona lo modificó mientras tanto. Guarda de nuevo para sustituir sus cambios por los tuyos.',
};
