export const expenses = {
  errors: {
    amount_empty: 'Escribe un importe.',
    amount_unreadable: 'Usa solo cifras y un separador decimal, como 12,50.',
    amount_negative: 'Escribe el importe sin el signo menos.',
    amount_zero: 'El importe debe ser mayor que cero.',
    amount_too_many_decimals: 'Son demasiados decimales para esta moneda.',
    amount_too_large: 'El importe es demasiado alto.',
    split_nobody: 'Elige al menos a una persona para el reparto.',
    split_unknown_member: 'Alguien de este reparto no está en la casa.',
    split_repeated_member: 'Alguien aparece dos veces en este reparto.',
    split_bad_share: 'Asigna un importe a cada persona del reparto.',
    split_bad_weight: 'Las partes son números enteros de 1 a 10 000.',
    split_sum_mismatch: 'Las partes deben sumar el importe total.',
    expense_names_former_member: 'Incluye a alguien que ya no está en la casa.',
    expense_not_yours: 'Solo quien pagó o un admin puede modificar este gasto.',
    expense_is_deleted: 'Este gasto está eliminado. Restáuralo para editarlo.',
    expense_currency_changed:
      'Se anotó en %{entered}, pero ahora la casa usa %{current}. Revisa el importe y guárdalo de nuevo.',
    expense_bill_unpaid:
      'La factura de este gasto ya no está pagada. Márcala como pagada para volver a repartirla.',
    expense_bill_split_again: 'La factura de este gasto se volvió a repartir después.',
  },
  notices: {
    expense_added: {
      title: '%{actor} añadió «%{title}»',
      body: 'Tu parte de %{amount} es %{share}.',
    },
    expense_changed: {
      title: '%{actor} modificó «%{title}»',
      body: 'Tu parte de %{amount} es %{share}.',
    },
    expense_deleted: {
      title: '%{actor} eliminó «%{title}»',
      body: 'Su importe de %{amount} ya no cuenta.',
    },
    expense_restored: {
      title: '%{actor} restauró «%{title}»',
      body: 'Tu parte de %{amount} es %{share}.',
    },
    refund_added: {
      title: '%{actor} añadió el reembolso «%{title}»',
      body: 'Recuperas %{share} de %{amount}.',
    },
  },
};
