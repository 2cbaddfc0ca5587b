export const balances = {
  errors: {
    settlement_to_self: 'İki farklı kişi seç.',
    settlement_not_yours: 'Bunu yalnızca gönderen, alan veya bir yönetici yapabilir.',
    already_recorded: 'Bu ödeme zaten kayıtlı.',
    balances_changed: 'Bakiyeler değişti; bu transfer artık önerilmiyor.',
    forgive_not_yours: 'Bir borcu yalnızca alacaklı silebilir.',
    forgive_too_much: 'Bu tutar borçtan fazla.',
    nudge_not_owed: 'Bu kişinin sana yapacağı bir transfer yok.',
    nudge_no_account: 'Bu kişiye uygulamadan ulaşılamıyor.',
    nudge_already_sent: 'Bu kişiye bugün zaten hatırlattın.',
    iban_invalid: 'Bu IBAN geçerli değil. Yazım hatası var mı, kontrol et.',
  },
  notices: {
    settlement_recorded: {
      title: '%{actor} bir ödeme kaydetti',
      body: '%{from} %{amount} ödedi. Alıcı: %{to}',
    },
    settlement_forgiven: {
      title: 'Bir borç silindi',
      body: '%{to}, %{amount} alacağından vazgeçti. %{from} bu tutarı ödemeyecek.',
    },
    settlement_undone: {
      title: '%{actor} bir ödemeyi geri aldı',
      body: '%{amount} tutarındaki ödeme (%{from} → %{to}) artık sayılmıyor.',
    },
    nudge: {
      title: '%{actor} bir hatırlatma gönderdi',
      body: 'Müsait olduğunda %{amount} gönderir misin?',
    },
  },
};
