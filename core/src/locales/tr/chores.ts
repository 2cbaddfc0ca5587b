export const chores = {
  errors: {
    chore_limit: 'Bir evde en fazla %{limit} ev işi olabilir. Önce birini sil.',
    chore_needs_someone: 'Çarka en az bir kişi ekle.',
    chore_repeated_member: 'Herkes çarkta yalnızca bir kez yer alabilir.',
    chore_not_on_wheel: 'Çarkta olan birini seç.',
    chore_paused: 'Bu iş duraklatıldı.',
    chore_turn_changed: 'Bu arada sıra değişti. İşe yeniden göz at.',
    chore_not_latest: 'Yalnızca en son tamamlanan sıra geri alınabilir.',
    chore_not_your_turn: 'Sırayı yalnızca sırası gelen kişi veya bir yönetici devredebilir.',
    chore_receiver_away: 'Bu kişi o gün evde yok.',
    away_backwards: 'Son gün ilk günden önce olamaz.',
    away_over: 'Bu tarihler geçmişte kaldı.',
    away_limit: 'Herkes en fazla %{limit} izin planlayabilir.',
    away_not_yours: 'Başkasının izin günlerini yalnızca bir yönetici değiştirebilir.',
  },
  notices: {
    chore_turn: { title: 'Sıradaki sensin: %{name}', body: 'Son gün: %{date}' },
    chore_handed: {
      title: '%{actor} sana bir sıra devretti',
      body: '“%{name}” için son gün: %{date}',
    },
    chore_reopened: {
      title: 'Sıra yine sende: %{name}',
      body: '%{actor}, %{date} tarihli işi yapılmadı olarak işaretledi.',
    },
    chore_due: { title: 'Sıra sende: %{name}', body: 'Son gün: %{date}. %{description}' },
  },
  mail: {
    reminder: {
      subject: '%{title} (%{house})',
      text: '%{title}\n%{body}\n\nEvenhouse’u aç: %{url}\n\nE-postayla hatırlatma almayı seçmiştin. Ayarlar’dan kapatabilirsin.',
    },
  },
};
