export const settings = {
  title: 'Ayarlar',
  profile: { changePhoto: 'Profil fotoğrafını değiştir', changeName: 'Adını değiştir' },
  account: 'Hesap',
  paymentDetails: 'Ödeme bilgileri',
  paymentDetailsHint: 'Sana nasıl ödeme yapılsın',
  premium: 'Evenhouse Premium',
  premiumOn: 'Aktif',
  premiumOff: 'İstatistikler, fotoğraflar, sıfır reklam',
  appearance: 'Görünüm',
  theme: { label: 'Tema', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
  language: { label: 'Dil', system: 'Cihazın dili' },
  proof: {
    currentPassword: 'Mevcut şifre',
    intro:
      'Hesabının şifresi yok; bu yüzden kimliğini %{email} adresine göndereceğimiz bir kodla doğruluyoruz.',
    send: 'Bana kod gönder',
    needed: 'Önce bir kod iste.',
  },
  password: {
    change: 'Şifreyi değiştir',
    set: 'Şifre belirle',
    note: 'Burada oturumun açık kalır, diğer tüm cihazlardan çıkış yapılır.',
    save: 'Şifreyi kaydet',
    saved: 'Şifre kaydedildi',
  },
  email: {
    title: 'E-postayı değiştir',
    label: 'Yeni e-posta',
    note: 'Yeni adrese göndereceğimiz kodu girene kadar %{email} adresiyle giriş yaparsın.',
    saved: 'Artık %{email} adresiyle giriş yapıyorsun',
  },
  signOut: {
    here: 'Çıkış yap',
    everywhere: 'Her yerden çıkış yap',
    everywhereHint: 'Kayıp telefon veya ortak bilgisayar için',
    everywhereTitle: 'Tüm cihazlardan çıkış yapılsın mı?',
    everywhereMessage: 'Bu cihazdan da çıkış yapılır. İstediğin zaman yeniden giriş yapabilirsin.',
    unsentTitle: {
      one: '%{count} kayıt henüz gönderilmedi',
      other: '%{count} kayıt henüz gönderilmedi',
    },
    unsentMessage:
      'Gönderilmeyenleri ev arkadaşların göremez; çıkış yaparsan bunlar bu cihazdan silinir.',
    anyway: 'Yine de çıkış yap',
    stay: 'Oturum açık kalsın',
  },
  deletion: {
    title: 'Hesabı sil',
    removedTitle: 'Kalıcı olarak silinenler',
    removed:
      'Adın, e-postan, şifren, profil fotoğrafın, tercihlerin, bildirimlerin, Premium üyeliğin ve ödeme bilgilerin.',
    keptTitle: 'Ev arkadaşların için kalanlar',
    kept: 'Harcamaların, ödemelerin, görevlerin ve mesajların “Eski üye” adıyla kalır.',
    houses: 'Evlerin',
    owe: '%{amount} borcun var.',
    owed: '%{amount} alacağın var.',
    balanceStays: 'Bu tutar listede kalır ve sonra da ödenebilir.',
    settled: 'Herkesle ödeştin.',
    houseGoes: 'Burada başka kimsenin hesabı yok; bu yüzden ev de tüm geçmişiyle silinir.',
    houseLine: '%{house}: %{outcome}',
    subscription: 'Bu işlem aboneliği iptal etmez. Aboneliği satın aldığın mağazadan iptal et.',
    submit: 'Hesabımı sil',
    confirmTitle: 'Hesabın silinsin mi?',
    final: 'Bu işlem geri alınamaz.',
    confirm: 'Kalıcı olarak sil',
    done: 'Hesabın silindi',
  },
  privacy: {
    title: 'Gizlilik',
    hint: 'Neler saklanır, kimler görür',
    intro:
      'Verilerin, bu uygulamanın bağlandığı Evenhouse sunucusunda durur. Uçtan uca şifreli değildir; yani sunucuyu işleten kişi bunları okuyabilir.',
    account: {
      title: 'Hesabın',
      body: 'Adını, e-posta adresini, dilini, bildirim tercihlerini, oturumlarını, Premium durumunu ve şifrenin özetini (hash) saklarız. Eklersen profil fotoğrafını, ödeme bilgilerini, bir bildirim belirtecini ve giriş sağlayıcısındaki kimliğini de saklarız.',
    },
    houses: {
      title: 'Evlerin',
      body: 'Üyelerin girdiklerini saklarız: ev bilgileri, harcamalar, ödemeler, ev işleri, izin günleri, görevler, faturalar, mesajlar, fotoğraflar ve bunları kimin eklediği veya değiştirdiği. Silinen harcamalar, geri yüklenebilmeleri için geçmişte tutulur.',
    },
    housemates: {
      title: 'Ev arkadaşların ne görür',
      body: 'Mevcut üyeler, katılmalarından öncesi de dahil evdeki her şeyi, ayrıca adını, profil fotoğrafını ve ödeme bilgilerini görür. E-posta adresini ve diğer evlerini görmezler.',
    },
    photos: {
      title: 'Fotoğraflar',
      body: 'Cihazından yalnızca seçtiğin fotoğraf çıkar. Konum ve kamera verileri, fotoğraf saklanmadan önce silinir.',
    },
    device: {
      title: 'Bu cihazda',
      body: 'Uygulama çevrimdışı çalışabilmek için oturumunu, son listeleri, fotoğrafları ve henüz gönderilmeyenleri saklar. Çıkış yapınca oturum, listeler ve gönderilmeyen kayıtlar silinir.',
    },
    others: {
      title: 'Veriler başka kime gider',
      body: 'Kodlar, davetler, hatırlatmalar ve bildirimler sunucunun kullandığı e-posta, SMS ve bildirim hizmetlerinden, satın alımlar ise uygulama mağazandan geçer. Giriş sağlayıcısı burada giriş yaptığını öğrenir. Telefon uygulaması çökerse hatayı, cihaz modelini ve bir kurulum kimliğini Google’ın Firebase Crashlytics hizmetine gönderebilir.',
    },
    tracking: {
      title: 'Takip yok',
      body: 'Reklam ağı ve kullanım analizi yoktur; herkes aynı reklamları görür. Sunucu, tahmin denemelerini sınırlamak için denemeleri IP adresine göre sayar ve adresin yalnızca özetini (hash) saklar.',
    },
    deletion: {
      title: 'Hesabını silmek',
      body: 'Hesabını Ayarlar’dan silebilirsin. Hesap bilgilerin, bildirimlerin ve izin günlerin hemen silinir. Bir eve eklediklerin orada “Eski üye” adıyla kalır. Eski veriler, sunucuyu işleten kişi yedekleri yenileyene kadar yedeklerde durur.',
    },
  },
  crash: {
    title: 'Bir sorun oluştu',
    message: 'Bu ekran gösterilemedi. Kaydettiğin her şey güvende.',
  },
};
