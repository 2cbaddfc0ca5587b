export const photos = {
  photo: 'Fotoğraf',
  add: 'Fotoğraf ekle',
  premium: 'Premium',
  camera: 'Fotoğraf çek',
  library: 'Galeriden seç',
  remove: 'Fotoğrafı kaldır',
  attached: 'Fotoğraf eklendi',
  uploading: 'Fotoğraf yükleniyor',
  failed: 'Fotoğraf eklenemedi',
  unavailable: 'Fotoğraf yüklenemedi.',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',
  cameraDenied:
    'Evenhouse’un kamera izni yok. Telefonunun ayarlarından izin ver veya galeriden seç.',
  unreadable: 'Bu dosya resim olarak okunamadı. Başka bir dosya seç.',
  tooLarge: 'Bu fotoğraf 5 MB sınırını aşıyor. Başka bir fotoğraf seç.',
};
