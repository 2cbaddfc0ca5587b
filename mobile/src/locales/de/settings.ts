export const settings = {
  title: 'Einstellungen',
  profile: { changePhoto: 'Profilfoto ändern', changeName: 'Namen ändern' },
  account: 'Konto',
  paymentDetails: 'Zahlungsdaten',
  paymentDetailsHint: 'So kommt das Geld zu dir',
  premium: 'Evenhouse Premium',
  premiumOn: 'Aktiv',
  premiumOff: 'Statistiken, Fotos, keine Werbung',
  appearance: 'Darstellung',
  theme: { label: 'Design', system: 'System', light: 'Hell', dark: 'Dunkel' },
  language: { label: 'Sprache', system: 'Gerätesprache' },
  proof: {
    currentPassword: 'Aktuelles Passwort',
    intro:
      'Dein Konto hat kein Passwort. Dass du es bist, bestätigst du deshalb mit einem Code, den wir an %{email} senden.',
    send: 'Code senden',
    needed: 'Fordere zuerst einen Code an.',
  },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    note: 'Hier bleibst du angemeldet, auf allen anderen Geräten wirst du abgemeldet.',
    save: 'Passwort speichern',
    saved: 'Passwort gespeichert',
  },
  email: {
    title: 'E-Mail ändern',
    label: 'Neue E-Mail',
    note: 'Du meldest dich weiter mit %{email} an, bis du den Code eingibst, den wir an die neue Adresse senden.',
    saved: 'Du meldest dich jetzt mit %{email} an',
  },
  signOut: {
    here: 'Abmelden',
    everywhere: 'Überall abmelden',
    everywhereHint: 'Bei verlorenem Handy oder geteiltem Computer',
    everywhereTitle: 'Auf allen Geräten abmelden?',
    everywhereMessage:
      'Auch dieses Gerät wird abgemeldet. Du kannst dich jederzeit wieder anmelden.',
    unsentTitle: {
      one: '%{count} Eintrag ist nicht gesendet',
      other: '%{count} Einträge sind nicht gesendet',
    },
    unsentMessage:
      'Was nicht gesendet ist, sieht deine WG nicht. Beim Abmelden wird es von diesem Gerät gelöscht.',
    anyway: 'Trotzdem abmelden',
    stay: 'Angemeldet bleiben',
  },
  deletion: {
    title: 'Konto löschen',
    removedTitle: 'Wird endgültig gelöscht',
    removed:
      'Name, E-Mail, Passwort, Profilfoto, Einstellungen, Mitteilungen, Premium und Zahlungsdaten.',
    keptTitle: 'Bleibt für deine WG',
    kept: 'Deine Ausgaben, Zahlungen, To-dos und Nachrichten bleiben unter „Ehemaliges Mitglied“.',
    houses: 'Deine WGs',
    owe: 'Du schuldest %{amount}.',
    owed: 'Du bekommst noch %{amount}.',
    balanceStays: 'Das bleibt stehen und lässt sich weiter ausgleichen.',
    settled: 'Du bist mit allen quitt.',
    houseGoes:
      'Hier hat sonst niemand ein Konto, deshalb wird auch diese WG mit ihrem ganzen Verlauf gelöscht.',
    houseLine: '%{house}: %{outcome}',
    subscription:
      'Ein Abo wird dadurch nicht gekündigt. Kündige es in dem Store, in dem du es gekauft hast.',
    submit: 'Mein Konto löschen',
    confirmTitle: 'Dein Konto löschen?',
    final: 'Das lässt sich nicht rückgängig machen.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  privacy: {
    title: 'Datenschutz',
    hint: 'Was gespeichert wird und wer es sieht',
    intro:
      'Deine Daten liegen auf dem Evenhouse-Server, mit dem diese App verbunden ist. Sie sind nicht Ende-zu-Ende-verschlüsselt. Wer den Server betreibt, kann sie also lesen.',
    account: {
      title: 'Dein Konto',
      body: 'Wir speichern Namen, E-Mail-Adresse, Sprache, Mitteilungseinstellungen, Sitzungen und Premium-Status sowie dein Passwort als Hash. Wenn du sie hinzufügst, speichern wir auch dein Profilfoto, deine Zahlungsdaten, ein Push-Token und deine Kennung bei einem Anmeldedienst.',
    },
    houses: {
      title: 'Deine WGs',
      body: 'Wir speichern, was Mitglieder eingeben: WG-Infos, Ausgaben, Zahlungen, Aufgaben, Abwesenheiten, To-dos, Rechnungen, Nachrichten und Fotos, und wer sie hinzugefügt oder geändert hat. Gelöschte Ausgaben bleiben im Verlauf, damit sie sich wiederherstellen lassen.',
    },
    housemates: {
      title: 'Was deine WG sieht',
      body: 'Aktuelle Mitglieder sehen alles in der WG, auch aus der Zeit vor ihrem Beitritt, sowie deinen Namen, dein Profilfoto und deine Zahlungsdaten. Deine E-Mail-Adresse und deine anderen WGs sehen sie nicht.',
    },
    photos: {
      title: 'Fotos',
      body: 'Nur das Foto, das du auswählst, verlässt dein Gerät. Standort- und Kameradaten werden vor dem Speichern entfernt.',
    },
    device: {
      title: 'Auf diesem Gerät',
      body: 'Damit sie offline funktioniert, behält die App deine Sitzung, zuletzt geladene Listen und Fotos und alles noch nicht Gesendete. Beim Abmelden werden die Sitzung, die Listen und die nicht gesendeten Einträge entfernt.',
    },
    others: {
      title: 'Wer sonst Daten erhält',
      body: 'Codes, Einladungen, Erinnerungen und Mitteilungen laufen über die E-Mail-, SMS- und Push-Dienste des Servers, Käufe über deinen App-Store. Ein Anmeldedienst erfährt, dass du dich hier angemeldet hast. Stürzt die Handy-App ab, kann sie den Fehler, das Gerätemodell und eine Installationskennung an Firebase Crashlytics von Google senden.',
    },
    tracking: {
      title: 'Kein Tracking',
      body: 'Es gibt kein Werbenetzwerk und keine Nutzungsanalyse, und alle sehen dieselbe Werbung. Um das Erraten von Zugangsdaten zu bremsen, zählt der Server Versuche je IP-Adresse, die er nur als Hash speichert.',
    },
    deletion: {
      title: 'Dein Konto löschen',
      body: 'Du kannst dein Konto in den Einstellungen löschen. Kontodaten, Mitteilungen und Abwesenheiten werden sofort entfernt. Was du einer WG hinzugefügt hast, bleibt dort unter „Ehemaliges Mitglied“. Backups enthalten ältere Daten, bis der Betreiber des Servers sie ersetzt.',
    },
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht konnte nicht angezeigt werden. Alles, was du gespeichert hast, ist sicher.',
  },
};
