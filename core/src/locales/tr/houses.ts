export const houses = {
  errors: {
    unknown_currency: 'Listeden bir para birimi seç.',
    unknown_time_zone: 'Listeden bir saat dilimi seç.',
    currency_in_use: 'Evde harcama, ödeme veya fatura varken para birimi değiştirilemez.',
    too_many_houses: 'En fazla %{limit} eve üye olabilirsin. Önce birinden ayrıl.',
    house_name_mismatch: 'Evin adı bu değil.',
    house_full: 'Bu ev dolu. En fazla %{limit} üyesi olabilir.',
    invite_unknown: 'Bu kod geçerli değil. Kontrol et veya yenisini iste.',
    code_expired: 'Kodun süresi doldu, yenisini iste',
    invite_needs_renewal: 'Bu davetin süresi doldu. Önce yenisini oluştur.',
    invalid_phone: 'Numarayı ülke koduyla gir, örneğin +90 532 123 45 67.',
    sms_not_offered: 'Bu sunucu SMS gönderemiyor. E-postayı veya bağlantıyı kullan.',
    sms_unavailable: 'SMS gönderilemedi. Numarayı kontrol edip tekrar dene.',
    leave_while_owing: 'Hâlâ %{amount} borcun var. Ayrılmadan önce hesabı kapat.',
    leave_while_owed: 'Hâlâ %{amount} alacağın var. Ayrılmadan önce hesabı kapat veya borcu sil.',
    last_account: 'Hesabı olan son üye sensin; ayrılmak için evi silmen gerekir.',
    last_admin: 'Her evde bir yönetici olmalı. Önce başka birini yönetici yap.',
    remove_self: 'Kendini çıkarmak için evden ayrıl.',
    admin_needs_account: 'Yalnızca hesabı olan biri yönetici olabilir.',
    member_has_account: 'Bu üyenin kendi hesabı var.',
  },
  mail: {
    invite: {
      subject: '%{sender} seni Evenhouse’ta “%{house}” evine davet etti',
      house:
        '%{sender} seni Evenhouse’ta “%{house}” evine davet etti. Ev arkadaşları burada harcamaları, ev işlerini ve faturaları paylaşır.\n\nŞu bağlantıyı aç:\n%{link}\n\nYa da uygulamada “Kodla katıl” seçeneğine dokunup %{code} kodunu gir.\n\nDavet %{date} tarihine kadar geçerli.',
      personal:
        '%{sender}, Evenhouse’ta “%{house}” evinde sana yer ayırdı. Ev arkadaşları burada harcamaları, ev işlerini ve faturaları paylaşır.\n\nYerini geçmişi ve bakiyesiyle devralmak için şu bağlantıyı aç:\n%{link}\n\nBağlantı sana özel ve tek kullanımlık. %{date} tarihine kadar geçerli.',
      sms: 'Evenhouse: %{sender} seni %{house} evine davet etti. %{link}',
    },
  },
};
