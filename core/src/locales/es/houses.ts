export const houses = {
  errors: {
    unknown_currency: 'Elige una moneda de la lista.',
    unknown_time_zone: 'Elige una zona horaria de la lista.',
    currency_in_use:
      'La moneda no se puede cambiar si la casa ya tiene un gasto, un pago o una factura.',
    too_many_houses: 'Puedes estar en %{limit} casas como máximo. Deja alguna antes.',
    house_name_mismatch: 'Ese no es el nombre de esta casa.',
    house_full: 'Esta casa está llena. Admite %{limit} miembros como máximo.',
    invite_unknown: 'El código no es válido. Revísalo o pide uno nuevo.',
    code_expired: 'Código caducado, pide uno nuevo.',
    invite_needs_renewal: 'Esta invitación ha caducado. Crea antes una nueva.',
    invalid_phone: 'Escribe el número con el prefijo del país, como +34 612 345 678.',
    sms_not_offered: 'Este servidor no puede enviar SMS. Usa el correo o el enlace.',
    sms_unavailable: 'No se pudo enviar el SMS. Revisa el número y vuelve a intentarlo.',
    leave_while_owing: 'Aún debes %{amount}. Salda tus cuentas antes de irte.',
    leave_while_owed: 'Aún te deben %{amount}. Salda tus cuentas o perdona la deuda antes de irte.',
    last_account: 'Eres el último miembro con cuenta, así que irte supone eliminar la casa.',
    last_admin: 'Toda casa necesita un admin. Nombra antes a otra persona.',
    remove_self: 'Si quieres irte tú, usa «Dejar la casa».',
    admin_needs_account: 'Solo puede ser admin alguien que tenga cuenta.',
    member_has_account: 'Ese miembro tiene su propia cuenta.',
  },
  mail: {
    invite: {
      subject: '%{sender} te invita a %{house} en Evenhouse',
      house:
        '%{sender} te invita a unirte a %{house} en Evenhouse, la app para compartir los gastos, las tareas y las facturas de casa.\n\nAbre este enlace:\n%{link}\n\nO elige «Unirme con código» en la app y escribe %{code}.\n\nLa invitación es válida hasta el %{date}.',
      personal:
        '%{sender} te ha guardado un lugar en %{house} en Evenhouse, la app para compartir los gastos, las tareas y las facturas de casa.\n\nAbre este enlace para ocuparlo, con su historial y su saldo:\n%{link}\n\nEl enlace es solo para ti. Sirve una vez, hasta el %{date}.',
      sms: '%{sender} te invita a %{house} en Evenhouse: %{link}',
    },
  },
};
