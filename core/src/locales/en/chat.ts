export const chat = {
  errors: {
    message_empty: 'Write a message or add a photo.',
    not_your_message: 'You can only delete your own messages.',
    sending_too_fast: 'You are sending too quickly. Wait a moment and try again.',
    unknown_event: 'The server does not know that event.',
  },
  notices: {
    message: { title: '%{actor}', body: '%{text}' },
    message_photo: { title: '%{actor}', body: 'Sent a photo' },
  },
};
