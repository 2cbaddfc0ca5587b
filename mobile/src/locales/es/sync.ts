export const sync = {
  offline: 'Sin conexión · datos de %{ago}',
  slow: 'Actualizando · datos de %{ago}',
  needsConnection: 'Para esto necesitas conexión. Vuelve a intentarlo cuando la tengas.',
  storageFull: 'No se pudo guardar porque no queda espacio en este dispositivo.',
  pending: 'En espera',
  refused: 'No se envió: %{reason}',
  discarded: 'Descartado',
  stranded: 'Sin enviar',
  untitled: 'Elemento sin enviar',
  houseLost: 'Ya no eres miembro de %{house}.',
  otherHouse: 'Elegir otra casa',
};
