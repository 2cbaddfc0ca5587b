export const discover = {
  title: 'Descubrir',
  show: 'Mostrar',
  filters: { all: 'Todo', offer: 'Ofertas', event: 'Eventos', blog: 'Blog' },
  types: { offer: 'Oferta', event: 'Evento', blog: 'Blog', banner: 'Anuncio' },
  emptyTitle: 'Aún no hay nada',
  emptyMessage:
    'Aquí aparecerán ofertas, eventos y artículos para casas compartidas. Vuelve pronto.',
  howToClaim: 'Cómo conseguirla',
  code: 'Código de descuento',
  copyCode: 'Copiar el código de descuento',
  validUntil: 'Hasta el %{date}',
  when: 'Cuándo',
  where: 'Dónde',
  open: {
    offer: 'Conseguir la oferta',
    event: 'Ver la página del evento',
    blog: 'Seguir leyendo',
    banner: 'Más información',
  },
  adLabel: 'Anuncio: %{title}. %{summary}',
  removeAds: 'Quitar anuncios',
};
