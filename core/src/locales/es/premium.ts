export const premium = {
  errors: {
    premium_required: 'Esto forma parte de Evenhouse Premium.',
    purchases_unavailable: 'Las compras no están disponibles aquí.',
    receipt_rejected: 'La tienda no confirmó esta compra.',
    receipt_unchecked:
      'No se pudo conectar con la tienda para confirmar esta compra. Usa «Restaurar compras» en un momento.',
    purchase_expired: 'Esta suscripción ha terminado.',
    purchase_taken: 'Esta compra pertenece a otra cuenta de Evenhouse.',
    invalid_link: 'Escribe un enlace que empiece por http:// o https://.',
    body_or_link_required: 'Añade un texto o un enlace.',
  },
};
