export const sync = {
  offline: 'Çevrimdışı · son eşitleme %{ago}',
  slow: 'Güncelleniyor · son eşitleme %{ago}',
  needsConnection: 'Bunun için internet gerekiyor. Bağlanınca tekrar dene.',
  storageFull: 'Cihazın depolama alanı dolu olduğu için kaydedilemedi.',
  pending: 'Bekliyor',
  refused: 'Gönderilemedi: %{reason}',
  discarded: 'Silindi',
  stranded: 'Gönderilemedi',
  untitled: 'Gönderilmemiş kayıt',
  houseLost: 'Artık %{house} üyesi değilsin.',
  otherHouse: 'Başka bir ev seç',
};
