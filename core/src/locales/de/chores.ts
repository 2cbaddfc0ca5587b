export const chores = {
  errors: {
    chore_limit: 'Eine WG kann bis zu %{limit} Aufgaben haben. Lösche erst eine.',
    chore_needs_someone: 'Setz mindestens eine Person aufs Rad.',
    chore_repeated_member: 'Jede Person kann nur einmal auf dem Rad stehen.',
    chore_not_on_wheel: 'Wähle eine Person, die auf dem Rad steht.',
    chore_paused: 'Diese Aufgabe ist pausiert.',
    chore_turn_changed:
      'Dieser Dienst hat sich inzwischen geändert. Sieh dir die Aufgabe noch einmal an.',
    chore_not_latest: 'Nur der zuletzt erledigte Dienst lässt sich zurücknehmen.',
    chore_not_your_turn: 'Nur wer dran oder Admin ist, kann den Dienst abgeben.',
    chore_receiver_away: 'Diese Person ist an dem Tag abwesend.',
    away_backwards: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    away_over: 'Dieser Zeitraum ist schon vorbei.',
    away_limit: 'Jede Person kann bis zu %{limit} Abwesenheiten planen.',
    away_not_yours: 'Nur Admins können die Abwesenheiten anderer ändern.',
  },
  notices: {
    chore_turn: { title: 'Du bist als Nächstes dran: %{name}', body: 'Am %{date} fällig.' },
    chore_handed: {
      title: '%{actor} hat dir einen Dienst übergeben',
      body: '„%{name}“ ist am %{date} fällig.',
    },
    chore_reopened: {
      title: 'Du bist wieder dran: %{name}',
      body: '%{actor} hat den Dienst vom %{date} als nicht erledigt markiert.',
    },
    chore_due: { title: 'Du bist dran: %{name}', body: 'Am %{date} fällig. %{description}' },
  },
  mail: {
    reminder: {
      subject: '%{title} (%{house})',
      text: '%{title}\n%{body}\n\nEvenhouse öffnen: %{url}\n\nDu hast Erinnerungen per E-Mail eingeschaltet. In den Einstellungen kannst du sie abschalten.',
    },
  },
};
