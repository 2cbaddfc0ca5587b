export const chat = {
  errors: {
    message_empty: 'Bir mesaj yaz veya fotoğraf ekle.',
    not_your_message: 'Yalnızca kendi mesajlarını silebilirsin.',
    sending_too_fast: 'Çok hızlı gönderiyorsun. Biraz bekleyip tekrar dene.',
    unknown_event: 'Sunucu bu olayı tanımıyor.',
  },
  notices: {
    message: { title: '%{actor}', body: '%{text}' },
    message_photo: { title: '%{actor}', body: 'Bir fotoğraf gönderdi' },
  },
};
