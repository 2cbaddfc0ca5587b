export const chat = {
  errors: {
    message_empty: 'Écris un message ou ajoute une photo.',
    not_your_message: 'Tu ne peux supprimer que tes propres messages.',
    sending_too_fast: 'Tu envoies des messages trop vite. Attends un instant et réessaie.',
    unknown_event: 'Le serveur ne connaît pas cet événement.',
  },
  notices: {
    message: { title: '%{actor}', body: '%{text}' },
    message_photo: { title: '%{actor}', body: 'A envoyé une photo' },
  },
};
