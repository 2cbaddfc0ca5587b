export const discover = {
  title: 'Keşfet',
  show: 'Göster',
  filters: { all: 'Tümü', offer: 'Fırsat', event: 'Etkinlik', blog: 'Blog' },
  types: { offer: 'Fırsat', event: 'Etkinlik', blog: 'Blog', banner: 'Reklam' },
  emptyTitle: 'Henüz bir şey yok',
  emptyMessage:
    'Ev arkadaşları için fırsatlar, etkinlikler ve yazılar burada görünecek. Yakında yine uğra.',
  howToClaim: 'Nasıl yararlanılır',
  code: 'İndirim kodu',
  copyCode: 'İndirim kodunu kopyala',
  validUntil: 'Son gün: %{date}',
  when: 'Ne zaman',
  where: 'Nerede',
  open: {
    offer: 'Fırsattan yararlan',
    event: 'Etkinlik sayfasını aç',
    blog: 'Devamını oku',
    banner: 'Daha fazla bilgi',
  },
  adLabel: 'Reklam: %{title}. %{summary}',
  removeAds: 'Reklamları kaldır',
};
