export const houses = {
  errors: {
    unknown_currency: 'Wähle eine Währung aus der Liste.',
    unknown_time_zone: 'Wähle eine Zeitzone aus der Liste.',
    currency_in_use:
      'Sobald die WG eine Ausgabe, Zahlung oder Rechnung hat, lässt sich die Währung nicht mehr ändern.',
    too_many_houses: 'Du kannst in höchstens %{limit} WGs sein. Verlass erst eine.',
    house_name_mismatch: 'So heißt diese WG nicht.',
    house_full: 'Diese WG ist voll. Sie kann höchstens %{limit} Mitglieder haben.',
    invite_unknown: 'Der Code ist ungültig. Prüfe ihn oder frag nach einem neuen.',
    code_expired: 'Code abgelaufen, frag nach einem neuen',
    invite_needs_renewal: 'Diese Einladung ist abgelaufen. Erstelle zuerst eine neue.',
    invalid_phone: 'Gib die Nummer mit Ländervorwahl ein, etwa +49 151 2345678.',
    sms_not_offered: 'Dieser Server kann keine SMS senden. Nutze E-Mail oder den Link.',
    sms_unavailable:
      'Die SMS konnte nicht gesendet werden. Prüfe die Nummer und versuch es erneut.',
    leave_while_owing: 'Du schuldest noch %{amount}. Gleich das aus, bevor du gehst.',
    leave_while_owed:
      'Du bekommst noch %{amount}. Lass es dir zahlen oder verzichte darauf, bevor du gehst.',
    last_account: 'Du bist das letzte Mitglied mit Konto. Um zu gehen, musst du die WG löschen.',
    last_admin: 'Eine WG braucht einen Admin. Gib die Rolle erst jemand anderem.',
    remove_self: 'Um dich selbst zu entfernen, verlass die WG.',
    admin_needs_account: 'Admin kann nur sein, wer ein Konto hat.',
    member_has_account: 'Dieses Mitglied hat ein eigenes Konto.',
  },
  mail: {
    invite: {
      subject: '%{sender} lädt dich zu „%{house}“ auf Evenhouse ein',
      house:
        '%{sender} lädt dich zu „%{house}“ auf Evenhouse ein. Dort teilen WGs Ausgaben, Aufgaben und Rechnungen.\n\nÖffne diesen Link:\n%{link}\n\nOder wähle in der App „Mit Code beitreten“ und gib %{code} ein.\n\nDie Einladung ist bis %{date} gültig.',
      personal:
        '%{sender} hält dir einen Platz in „%{house}“ auf Evenhouse frei. Dort teilen WGs Ausgaben, Aufgaben und Rechnungen.\n\nÖffne diesen Link, um den Platz samt Verlauf und Saldo zu übernehmen:\n%{link}\n\nDer Link ist nur für dich. Er funktioniert einmal und ist bis %{date} gültig.',
      sms: '%{sender} lädt dich zu %{house} auf Evenhouse ein: %{link}',
    },
  },
};
