export const chat = {
  errors: {
    message_empty: 'Escribe un mensaje o añade una foto.',
    not_your_message: 'Solo puedes eliminar tus propios mensajes.',
    sending_too_fast: 'Estás enviando demasiado rápido. Espera un momento y vuelve a intentarlo.',
    unknown_event: 'El servidor no reconoce ese evento.',
  },
  notices: {
    message: { title: '%{actor}', body: '%{text}' },
    message_photo: { title: '%{actor}', body: 'Envió una foto' },
  },
};
