export const expenses = {
  errors: {
    amount_empty: 'Bir tutar gir.',
    amount_unreadable: 'Yalnızca rakam ve ondalık ayırıcı kullan, örneğin 12,50.',
    amount_negative: 'Tutarı eksi işareti olmadan gir.',
    amount_zero: 'Tutar sıfırdan büyük olmalı.',
    amount_too_many_decimals: 'Bu para birimi için çok fazla ondalık basamak var.',
    amount_too_large: 'Bu tutar çok yüksek.',
    split_nobody: 'Bölüşecek en az bir kişi seç.',
    split_unknown_member: 'Bu bölüşümde evde olmayan biri var.',
    split_repeated_member: 'Biri bu bölüşümde iki kez yer alıyor.',
    split_bad_share: 'Bölüşümdeki herkes için bir tutar gir.',
    split_bad_weight: 'Paylar 1 ile 10.000 arasında tam sayı olmalı.',
    split_sum_mismatch: 'Payların toplamı tutara eşit olmalı.',
    expense_names_former_member: 'Bu harcamada evden ayrılmış biri var.',
    expense_not_yours: 'Bu harcamayı yalnızca ödeyen kişi veya bir yönetici değiştirebilir.',
    expense_is_deleted: 'Bu harcama silindi. Düzenlemek için geri yükle.',
    expense_currency_changed:
      'Bu tutar %{entered} olarak girildi, ama ev artık %{current} kullanıyor. Tutarı kontrol edip yeniden kaydet.',
    expense_bill_unpaid:
      'Bu harcamanın faturası artık ödenmiş görünmüyor. Yeniden bölüştürmek için ödendi olarak işaretle.',
    expense_bill_split_again: 'Bu harcamanın faturası sonradan yeniden bölüştürüldü.',
  },
  notices: {
    expense_added: {
      title: '%{actor}, “%{title}” harcamasını ekledi',
      body: 'Toplam %{amount}, senin payın %{share}.',
    },
    expense_changed: {
      title: '%{actor}, “%{title}” harcamasını değiştirdi',
      body: 'Toplam %{amount}, senin payın %{share}.',
    },
    expense_deleted: {
      title: '%{actor}, “%{title}” harcamasını sildi',
      body: '%{amount} artık hesaba katılmıyor.',
    },
    expense_restored: {
      title: '%{actor}, “%{title}” harcamasını geri yükledi',
      body: 'Toplam %{amount}, senin payın %{share}.',
    },
    refund_added: {
      title: '%{actor}, “%{title}” iadesini ekledi',
      body: 'Toplam %{amount}, sana dönen %{share}.',
    },
  },
};
