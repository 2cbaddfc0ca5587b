export const imports = {
  errors: {
    import_not_utf8:
      'Este archivo no es texto UTF-8. Expórtalo de nuevo o guárdalo como «CSV UTF-8» desde tu hoja de cálculo.',
    import_not_an_export:
      'No es una exportación de Splitwise: necesita un encabezado y filas con fecha, descripción, categoría, coste, moneda y una columna por persona.',
    import_broken_quotes: 'La línea %{line} tiene unas comillas mal cerradas.',
    import_too_many_rows:
      'Este archivo tiene más de %{limit} filas. Divídelo e impórtalo por partes.',
    import_too_many_people: 'Este archivo tiene columnas para más de %{limit} personas.',
    import_needs_date_order: 'En «%{text}» no se distingue el día del mes. Elige qué fecha es.',
    import_needs_rate: 'Algunas filas están en %{currency}. Indica un tipo de cambio u omítelas.',
    import_has_unreadable:
      'No se puede leer la línea %{line}. Corrige el archivo o elige omitir esas filas.',
    import_has_vanished:
      'En este archivo faltan filas de una importación anterior. Elige si quieres eliminarlas.',
    import_bad_matches: 'Asocia cada columna a una persona de esta casa.',
    row_wrong_width: 'Esta fila no tiene un importe por persona.',
    row_bad_date: '«%{text}» no es una fecha.',
    row_bad_currency: '«%{text}» no es un código de moneda.',
    row_unreadable_amount: '«%{text}» no es un importe.',
    row_ambiguous_amount:
      '«%{text}» puede indicar miles o decimales. Escríbelo sin separador de miles.',
    row_no_cost: 'Esta fila no tiene coste.',
    row_too_large: 'El importe de esta fila es demasiado alto.',
    row_other_currency: '«%{title}» está en %{currency}: sin un tipo de cambio, se omite.',
    row_converted: '«%{title}» se convierte de %{currency} a un cambio de %{rate}.',
    row_no_effect: '«%{title}» no indica quién pagó ni cambia ningún saldo, así que se omite.',
    row_unlisted_person:
      '«%{title}» incluye a alguien sin columna. Su parte se asigna a un exmiembro adicional.',
    row_several_payers:
      'Varias personas pagaron «%{title}», así que se crea un gasto por cada una.',
    row_cost_adjusted:
      'El coste de «%{title}» no cuadra con los importes de cada persona, así que se ajusta a ellos.',
    row_rounded: '«%{title}» tiene más decimales de los que admite %{currency} y se redondea.',
    row_title_shortened: 'El título se acorta a «%{title}».',
  },
  notices: {
    import_added: {
      title: '%{actor} importó gastos',
      body: {
        one: 'Se añadió %{count} fila a %{house}.',
        other: 'Se añadieron %{count} filas a %{house}.',
      },
    },
    import_removed: {
      title: '%{actor} deshizo una importación',
      body: {
        one: 'Se eliminó %{count} fila de %{house}.',
        other: 'Se eliminaron %{count} filas de %{house}.',
      },
    },
  },
};
