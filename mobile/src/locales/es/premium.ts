export const premium = {
  title: 'Premium',
  headline: 'Tenlo todo a la vista',
  pitch:
    'Los gastos, las tareas, las facturas y el chat son siempre gratis. Premium añade los extras.',
  benefits: {
    stats: { title: 'Gráficos y estadísticas', text: 'Descubre en qué se va el dinero.' },
    share: { title: 'Comparte tus gráficos', text: 'Como imagen, en cualquier app.' },
    photos: { title: 'Fotos adjuntas', text: 'En gastos, en facturas y en el chat.' },
    noAds: { title: 'Sin anuncios', text: 'Adiós al anuncio sobre las pestañas.' },
  },
  plans: 'Elige un plan',
  packages: {
    month: { title: 'Mensual', terms: 'Se renueva cada mes', buy: 'Suscribirme por %{price}/mes' },
    year: { title: 'Anual', terms: 'Se renueva cada año', buy: 'Suscribirme por %{price}/año' },
    lifetime: { title: 'De por vida', terms: 'Un solo pago', buy: 'Comprar por %{price}' },
  },
  cancelAnytime: 'La suscripción se renueva hasta que la canceles en los ajustes de la tienda.',
  restore: 'Restaurar compras',
  unavailableTitle: 'Compras no disponibles',
  unavailable: 'Quien gestiona este servidor de Evenhouse puede activar Premium en tu cuenta.',
  cancelled: 'La compra se canceló. No se te ha cobrado nada.',
  failed: 'La compra no se completó. Vuelve a intentarlo o usa otra forma de pago.',
  nothingToRestore: 'La tienda no tiene ninguna compra anterior que restaurar.',
  restoreFailed: 'No se pudo conectar con la tienda. Vuelve a intentarlo en un momento.',
  unconfirmed:
    'La tienda registró tu compra, pero aún no hemos podido confirmarla. Toca «Restaurar compras» en un momento; no pagarás dos veces.',
  welcome: 'Premium activado. ¡Disfrútalo!',
  activeHeadline: 'Tienes Premium',
  activeUntil: 'Activo hasta el %{date}.',
  activeForGood: 'No tiene fecha de fin.',
};
