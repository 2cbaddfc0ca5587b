export const bills = {
  errors: {
    bill_limit: 'Bir evde en fazla %{limit} ödenmemiş fatura olabilir. Önce birini öde veya sil.',
    bill_already_paid: 'Biri bu faturayı zaten ödendi olarak işaretledi.',
    bill_is_paid: 'Bu fatura ödendi. Değiştirmek için ödemeyi geri al.',
    bill_awaits_payment: 'Önceki fatura ödendi olarak işaretlenince bu fatura geri gelir.',
    bill_not_paid: 'Bölüştürmeden önce faturayı ödendi olarak işaretle.',
    bill_not_your_payment: 'Ödemeyi yalnızca ödeyen kişi veya bir yönetici geri alabilir.',
    bill_people_changed:
      'Bu bölüşüm belirlendikten sonra eve gelen veya evden ayrılan oldu. Önce gözden geçir.',
    bill_amount_changed: 'Bu bölüşümün toplamı ödenen tutara eşit değil. Önce gözden geçir.',
  },
  notices: {
    bill_due: { title: 'Ödenecek fatura: %{name}', body: '%{amount}, son ödeme: %{date}' },
    bill_overdue: {
      title: 'Fatura gecikti: %{name}',
      body: '%{amount}, %{date} tarihine kadar ödenmeliydi.',
    },
    bill_paid: { title: 'Fatura ödendi: %{name}', body: '%{payer} %{amount} ödedi.' },
  },
};
