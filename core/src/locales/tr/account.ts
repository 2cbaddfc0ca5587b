export const account = {
  errors: {
    password_too_long:
      'Bu şifre çok uzun. Sınır 72 karakter; Türkçe harf veya emoji varsa daha az.',
    wrong_credentials: 'Bu e-posta ve şifre hiçbir hesapla eşleşmiyor.',
    wrong_password: 'Şifren bu değil.',
    code_incomplete: 'E-postadaki altı rakamı gir.',
    wrong_code: 'Kod doğru değil. En yeni e-postaya bakıp tekrar dene.',
    code_used_up: 'Bu kod artık geçersiz. Yenisini iste.',
    email_taken: 'Bu adresle açılmış bir hesap zaten var.',
    email_unchanged: 'Adresin zaten bu.',
    social_refused: 'Giriş doğrulanamadı. Baştan başla.',
    social_unavailable: '%{provider} yanıt vermiyor. Tekrar dene veya e-postanı kullan.',
    social_without_email:
      '%{provider} e-posta adresi paylaşmadı, ama Evenhouse için bir adres gerekiyor.',
  },
  mail: {
    code: {
      subject: 'Evenhouse kodun: %{code}',
      sign_up: 'Evenhouse’a hoş geldin! Hesabını oluşturmak için bu kodu uygulamaya gir:',
      social: 'Evenhouse’a %{provider} ile giriş yapmak için bu kodu uygulamaya gir:',
      reset: 'Yeni bir şifre belirlemek için bu kodu uygulamaya gir:',
      new_email: 'Hesabını bu adrese taşımak için bu kodu uygulamaya gir:',
      proof: 'Hesabında değişiklik yapmak veya hesabını silmek için bu kodu uygulamaya gir:',
      footer:
        'Kod tek kullanımlıktır ve %{minutes} dakika geçerlidir. Kimseyle paylaşma. Kodu sen istemediysen bu e-postayı dikkate alma.',
    },
    addressTaken: {
      subject: 'Zaten bir Evenhouse hesabın var',
      body: 'Biri, büyük olasılıkla sen, bu adresi bir Evenhouse hesabı için kullanmak istedi, ama bu adresle açılmış bir hesap zaten var.\n\nGiriş yap veya uygulamada “Şifremi unuttum” seçeneğine dokun. Bu sen değilsen bu e-postayı dikkate alma: hiçbir şey değişmedi.',
    },
    addressChanged: {
      subject: 'Evenhouse hesabının e-posta adresi değişti',
      body: 'Evenhouse hesabına artık bu adresle değil, %{email} adresiyle giriş yapılıyor.\n\nBunu sen yapmadıysan uygulamada Ayarlar’ı açıp şifreni değiştir; böylece diğer tüm cihazlardan çıkış yapılır. Sonra adresi eski haline getir.',
    },
    addressUnknown: {
      subject: 'Bu adresle açılmış bir Evenhouse hesabı yok',
      body: 'Biri, büyük olasılıkla sen, bir Evenhouse şifresini sıfırlamak istedi, ama bu adresle açılmış bir hesap yok.\n\nBaşka bir adres dene veya uygulamada hesap oluştur. Bu sen değilsen bu e-postayı dikkate alma.',
    },
  },
};
