export const premium = {
  errors: {
    premium_required: 'Bu bir Evenhouse Premium özelliği.',
    purchases_unavailable: 'Burada satın alma yapılamıyor.',
    receipt_rejected: 'Mağaza bu satın almayı onaylamadı.',
    receipt_unchecked:
      'Satın almayı onaylamak için mağazaya ulaşılamadı. Birazdan “Satın alımları geri yükle” seçeneğini kullan.',
    purchase_expired: 'Bu abonelik sona erdi.',
    purchase_taken: 'Bu satın alma başka bir Evenhouse hesabına ait.',
    invalid_link: 'http:// veya https:// ile başlayan bir bağlantı gir.',
    body_or_link_required: 'İçeriğe bir metin veya bağlantı ekle.',
  },
};
