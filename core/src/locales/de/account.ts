export const account = {
  errors: {
    password_too_long:
      'Das Passwort ist zu lang. Erlaubt sind 72 Zeichen, mit Umlauten oder Emojis weniger.',
    wrong_credentials: 'E-Mail und Passwort passen zu keinem Konto.',
    wrong_password: 'Das ist nicht dein Passwort.',
    code_incomplete: 'Gib die sechs Ziffern aus der E-Mail ein.',
    wrong_code: 'Der Code stimmt nicht. Sieh in der neuesten E-Mail nach.',
    code_used_up: 'Der Code gilt nicht mehr. Fordere einen neuen an.',
    email_taken: 'Zu dieser Adresse gibt es schon ein Konto.',
    email_unchanged: 'Das ist schon deine Adresse.',
    social_refused: 'Die Anmeldung konnte nicht bestätigt werden. Fang noch einmal an.',
    social_unavailable:
      '%{provider} ist nicht erreichbar. Versuch es erneut oder nutze deine E-Mail.',
    social_without_email:
      '%{provider} hat keine E-Mail-Adresse übermittelt, Evenhouse braucht aber eine.',
  },
  mail: {
    code: {
      subject: '%{code} ist dein Evenhouse-Code',
      sign_up:
        'Willkommen bei Evenhouse! Gib diesen Code in der App ein, um dein Konto zu erstellen:',
      social: 'Gib diesen Code in der App ein, um dich mit %{provider} bei Evenhouse anzumelden:',
      reset: 'Gib diesen Code in der App ein, um ein neues Passwort zu wählen:',
      new_email: 'Gib diesen Code in der App ein, um dein Konto auf diese Adresse umzustellen:',
      proof: 'Gib diesen Code in der App ein, um dein Konto zu ändern oder zu löschen:',
      footer:
        'Er gilt einmal und %{minutes} Minuten lang. Gib ihn nie weiter. Hast du ihn nicht angefordert, ignoriere diese E-Mail.',
    },
    addressTaken: {
      subject: 'Du hast schon ein Evenhouse-Konto',
      body: 'Jemand, vermutlich du, wollte diese Adresse für ein Evenhouse-Konto verwenden. Zu ihr gibt es aber schon eins.\n\nMelde dich einfach an oder wähle in der App „Passwort vergessen?“. Warst du das nicht, ignoriere diese E-Mail: Es wurde nichts geändert.',
    },
    addressChanged: {
      subject: 'Dein Evenhouse-Konto hat eine neue E-Mail-Adresse',
      body: 'Bei Evenhouse meldest du dich jetzt mit %{email} an und nicht mehr mit dieser Adresse.\n\nWarst du das nicht, öffne in der App die Einstellungen und ändere dein Passwort. Das meldet alle anderen Geräte ab. Stell danach die Adresse zurück.',
    },
    addressUnknown: {
      subject: 'Zu dieser Adresse gibt es kein Evenhouse-Konto',
      body: 'Jemand, vermutlich du, wollte ein Evenhouse-Passwort zurücksetzen. Zu dieser Adresse gibt es aber kein Konto.\n\nVersuch es mit einer anderen Adresse oder erstelle in der App ein Konto. Warst du das nicht, ignoriere diese E-Mail.',
    },
  },
};
