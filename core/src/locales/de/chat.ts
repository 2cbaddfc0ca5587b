export const chat = {
  errors: {
    message_empty: 'Schreib eine Nachricht oder füge ein Foto hinzu.',
    not_your_message: 'Du kannst nur deine eigenen Nachrichten löschen.',
    sending_too_fast: 'Du sendest zu schnell. Warte kurz und versuch es erneut.',
    unknown_event: 'Der Server kennt dieses Ereignis nicht.',
  },
  notices: {
    message: { title: '%{actor}', body: '%{text}' },
    message_photo: { title: '%{actor}', body: 'Hat ein Foto gesendet' },
  },
};
