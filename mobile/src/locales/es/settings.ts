export const settings = {
  title: 'Ajustes',
  profile: {
    changePhoto: 'Cambiar foto de perfil',
    changeName: 'Cambiar nombre',
  },
  account: 'Cuenta',
  paymentDetails: 'Datos de pago',
  paymentDetailsHint: 'Cómo pueden pagarte en casa',
  premium: 'Evenhouse Premium',
  premiumOn: 'Activo',
  premiumOff: 'Estadísticas, fotos y cero anuncios',
  appearance: 'Apariencia',
  theme: { label: 'Tema', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  language: { label: 'Idioma', system: 'El del dispositivo' },
  proof: {
    currentPassword: 'Contraseña actual',
    intro:
      'Tu cuenta no tiene contraseña, así que confirmamos que eres tú con un código enviado a %{email}.',
    send: 'Enviarme un código',
    needed: 'Pide antes un código.',
  },
  password: {
    change: 'Cambiar contraseña',
    set: 'Crear contraseña',
    note: 'Tu sesión seguirá abierta aquí y se cerrará en los demás dispositivos.',
    save: 'Guardar contraseña',
    saved: 'Contraseña guardada',
  },
  email: {
    title: 'Cambiar correo',
    label: 'Correo nuevo',
    note: 'Seguirás iniciando sesión con %{email} hasta que escribas el código que enviaremos a la nueva dirección.',
    saved: 'Ahora inicias sesión con %{email}',
  },
  signOut: {
    here: 'Cerrar sesión',
    everywhere: 'Cerrar todas las sesiones',
    everywhereHint: 'Si perdiste el teléfono o usaste un equipo compartido',
    everywhereTitle: '¿Cerrar sesión en todos los dispositivos?',
    everywhereMessage: 'También se cerrará en este. Puedes volver a entrar cuando quieras.',
    unsentTitle: {
      one: 'Hay %{count} elemento sin enviar',
      other: 'Hay %{count} elementos sin enviar',
    },
    unsentMessage:
      'Nadie más puede ver lo que no se ha enviado, y al cerrar sesión se borra de este dispositivo.',
    anyway: 'Cerrar sesión igualmente',
    stay: 'Mantener la sesión',
  },
  deletion: {
    title: 'Eliminar cuenta',
    removedTitle: 'Se elimina para siempre',
    removed:
      'Tu nombre, correo, contraseña, foto de perfil, preferencias, notificaciones, Premium y datos de pago.',
    keptTitle: 'Se conserva para la casa',
    kept: 'Tus gastos, pagos, pendientes y mensajes quedan a nombre de «Exmiembro».',
    houses: 'Tus casas',
    owe: 'Debes %{amount}.',
    owed: 'Te deben %{amount}.',
    balanceStays: 'La deuda seguirá anotada y se podrá saldar.',
    settled: 'Estás al día.',
    houseGoes:
      'Aquí nadie más tiene cuenta, así que también se eliminan esta casa y todo su historial.',
    houseLine: '%{house}: %{outcome}',
    subscription: 'Esto no cancela ninguna suscripción. Cancélala en la tienda donde la compraste.',
    submit: 'Eliminar mi cuenta',
    confirmTitle: '¿Eliminar tu cuenta?',
    final: 'No se puede deshacer.',
    confirm: 'Eliminar para siempre',
    done: 'Tu cuenta se ha eliminado',
  },
  privacy: {
    title: 'Privacidad',
    hint: 'Qué se guarda y quién lo ve',
    intro:
      'Tus datos están en el servidor de Evenhouse al que se conecta esta app. No están cifrados de extremo a extremo, así que quien gestiona ese servidor puede leerlos.',
    account: {
      title: 'Tu cuenta',
      body: 'Guardamos tu nombre, correo, idioma, preferencias de notificaciones, sesiones y estado de Premium, y tu contraseña en forma de hash. Si los añades, también guardamos tu foto de perfil, tus datos de pago, un token de notificaciones push y el identificador que te asigna un proveedor de inicio de sesión.',
    },
    houses: {
      title: 'Tus casas',
      body: 'Guardamos lo que anotan los miembros: datos de la casa, gastos, pagos, tareas, ausencias, pendientes, facturas, mensajes y fotos, y quién los añadió o modificó. Los gastos eliminados quedan en el historial para poder restaurarlos.',
    },
    housemates: {
      title: 'Qué ven quienes viven contigo',
      body: 'Los miembros actuales ven todo lo que hay en la casa, incluso lo anterior a su llegada, además de tu nombre, tu foto de perfil y tus datos de pago. No ven tu correo ni tus otras casas.',
    },
    photos: {
      title: 'Fotos',
      body: 'Solo sale de tu dispositivo la foto que eliges. La ubicación y los datos de la cámara se borran antes de guardarla.',
    },
    device: {
      title: 'En este dispositivo',
      body: 'Para funcionar sin conexión, la app guarda tu sesión, las listas y fotos recientes y lo que esté sin enviar. Al cerrar sesión se borran la sesión, las listas y lo no enviado.',
    },
    others: {
      title: 'Quién más recibe datos',
      body: 'Los códigos, invitaciones, recordatorios y notificaciones pasan por los servicios de correo, SMS y push que usa el servidor, y las compras, por tu tienda de apps. Un proveedor de inicio de sesión sabe que entraste aquí. Si la app del teléfono falla, puede enviar el error, el modelo del dispositivo y un identificador de instalación a Firebase Crashlytics, de Google.',
    },
    tracking: {
      title: 'Sin rastreo',
      body: 'No hay redes publicitarias ni analíticas, y todo el mundo ve los mismos anuncios. Para impedir que se adivinen claves, el servidor cuenta los intentos por dirección IP, que solo guarda en forma de hash.',
    },
    deletion: {
      title: 'Eliminar tu cuenta',
      body: 'Puedes eliminar tu cuenta en Ajustes. Los datos de tu cuenta, tus notificaciones y tus ausencias se borran al instante. Lo que añadiste a una casa queda allí a nombre de «Exmiembro». Las copias de seguridad conservan datos anteriores hasta que quien gestiona el servidor las sustituye.',
    },
  },
  crash: {
    title: 'Algo salió mal',
    message: 'No se pudo mostrar esta pantalla. Todo lo que has guardado está a salvo.',
  },
};
