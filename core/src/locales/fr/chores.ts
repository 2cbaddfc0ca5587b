export const chores = {
  errors: {
    chore_limit: 'Une coloc peut avoir jusqu’à %{limit} corvées. Supprimes-en une d’abord.',
    chore_needs_someone: 'Place au moins une personne sur la roue.',
    chore_repeated_member: 'Chaque personne ne peut figurer qu’une fois sur la roue.',
    chore_not_on_wheel: 'Choisis quelqu’un qui est sur la roue.',
    chore_paused: 'Cette corvée est en pause.',
    chore_turn_changed: 'Ce tour a changé entre-temps. Consulte à nouveau la corvée.',
    chore_not_latest: 'Seul le dernier tour effectué peut être annulé.',
    chore_not_your_turn: 'Tu ne peux céder que ton propre tour, à moins d’être admin.',
    chore_receiver_away: 'Cette personne est absente le jour de ce tour.',
    away_backwards: 'Le dernier jour ne peut pas précéder le premier.',
    away_over: 'Ces dates sont déjà passées.',
    away_limit: 'Chaque personne peut prévoir jusqu’à %{limit} absences.',
    away_not_yours: 'Il faut être admin pour modifier les absences de quelqu’un d’autre.',
  },
  notices: {
    chore_turn: { title: 'Ton prochain tour : %{name}', body: 'À faire pour le %{date}.' },
    chore_handed: {
      title: '%{actor} t’a cédé un tour',
      body: '%{name} : à faire pour le %{date}.',
    },
    chore_reopened: {
      title: 'De nouveau à toi : %{name}',
      body: '%{actor} a marqué le tour du %{date} comme non fait.',
    },
    chore_due: { title: 'À ton tour : %{name}', body: 'À faire pour le %{date}. %{description}' },
  },
  mail: {
    reminder: {
      subject: '%{title} (%{house})',
      text: '%{title}\n%{body}\n\nOuvre Evenhouse : %{url}\n\nTu as demandé les rappels par e-mail. Tu peux les désactiver dans les Réglages.',
    },
  },
};
