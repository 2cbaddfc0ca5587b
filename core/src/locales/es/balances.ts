export const balances = {
  errors: {
    settlement_to_self: 'Elige a dos personas distintas.',
    settlement_not_yours: 'Solo puede hacerlo quien paga, quien cobra o un admin.',
    already_recorded: 'Este pago ya está registrado.',
    balances_changed: 'Los saldos han cambiado y esta transferencia ya no se sugiere.',
    forgive_not_yours: 'Solo puede perdonar una deuda la persona a quien se le debe.',
    forgive_too_much: 'Es más de lo que se debe.',
    nudge_not_owed: 'Esta persona no tiene que hacerte ninguna transferencia.',
    nudge_no_account: 'No se puede avisar a esta persona en la app.',
    nudge_already_sent: 'Ya se lo has recordado hoy.',
    iban_invalid: 'El IBAN no es válido. Comprueba que esté bien escrito.',
  },
  notices: {
    settlement_recorded: {
      title: '%{actor} registró un pago',
      body: '%{from} pagó %{amount} a %{to}.',
    },
    settlement_forgiven: {
      title: 'Deuda perdonada',
      body: '%{to} le perdonó %{amount} a %{from}.',
    },
    settlement_undone: {
      title: '%{actor} deshizo un pago',
      body: 'El pago de %{amount} de %{from} a %{to} ya no cuenta.',
    },
    nudge: {
      title: 'Un recordatorio de %{actor}',
      body: 'Cuando puedas, envíame %{amount}, por favor.',
    },
  },
};
