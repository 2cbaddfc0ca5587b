export const imports = {
  errors: {
    import_not_utf8:
      'Bu dosya UTF-8 metni değil. Yeniden dışa aktar veya tablo programında “CSV UTF-8” olarak kaydet.',
    import_not_an_export:
      'Bu bir Splitwise dosyası değil: önce bir başlık satırı, sonra tarih, açıklama, kategori, tutar, para birimi ve her kişi için bir sütun içeren satırlar olmalı.',
    import_broken_quotes: 'Satır %{line}: düzgün kapatılmamış bir tırnak işareti var.',
    import_too_many_rows: 'Bu dosya %{limit} satır sınırını aşıyor. Bölüp parça parça içe aktar.',
    import_too_many_people: 'Bu dosyadaki sütunlar %{limit} kişi sınırını aşıyor.',
    import_needs_date_order: '“%{text}” tarihinde gün ile ay ayırt edilemiyor. Doğru olanı seç.',
    import_needs_rate: 'Bazı satırlar %{currency} cinsinden. Bir kur gir veya bunları atla.',
    import_has_unreadable:
      'Satır %{line} okunamıyor. Dosyayı düzelt veya böyle satırları atlamayı seç.',
    import_has_vanished:
      'Önceki bir aktarımın bazı satırları bu dosyada yok. Silinip silinmeyeceklerini seç.',
    import_bad_matches: 'Her sütunu bu evden bir kişiyle eşleştir.',
    row_wrong_width: 'Bu satırda kişi başına bir tutar yok.',
    row_bad_date: '“%{text}” bir tarih değil.',
    row_bad_currency: '“%{text}” bir para birimi kodu değil.',
    row_unreadable_amount: '“%{text}” bir tutar değil.',
    row_ambiguous_amount: '“%{text}” binlik de olabilir, ondalık da. Binlik ayırıcı olmadan yaz.',
    row_no_cost: 'Bu satırda tutar yok.',
    row_too_large: 'Bu satırın tutarı çok yüksek.',
    row_other_currency: '“%{title}” %{currency} cinsinden; kur girilmezse atlanır.',
    row_converted: '“%{title}”, %{rate} kuruyla %{currency} biriminden çevrilir.',
    row_no_effect:
      '“%{title}” satırında ödeyen yok ve hiçbir bakiye değişmiyor; bu yüzden atlanır.',
    row_unlisted_person:
      '“%{title}” satırında sütunu olmayan biri var. Onun payı, eklenen bir eski üyeye yazılır.',
    row_several_payers:
      '“%{title}” satırında birden çok ödeyen var; her biri için ayrı harcama oluşturulur.',
    row_cost_adjusted:
      '“%{title}” tutarı kişilerin tutarlarıyla uyuşmuyor; kişilerin tutarları esas alınır.',
    row_rounded:
      '“%{title}” tutarında %{currency} için fazla ondalık basamak var; tutar yuvarlanır.',
    row_title_shortened: 'Başlık “%{title}” olarak kısaltılır.',
  },
  notices: {
    import_added: {
      title: '%{actor} harcamaları içe aktardı',
      body: {
        one: '“%{house}” evine %{count} satır eklendi.',
        other: '“%{house}” evine %{count} satır eklendi.',
      },
    },
    import_removed: {
      title: '%{actor} bir aktarımı geri aldı',
      body: {
        one: '“%{house}” evinden %{count} satır kaldırıldı.',
        other: '“%{house}” evinden %{count} satır kaldırıldı.',
      },
    },
  },
};
