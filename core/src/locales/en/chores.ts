export const chores = {
  errors: {
    chore_limit: 'A house can have up to %{limit} chores. Delete one first.',
    chore_needs_someone: 'Put at least one person on the wheel.',
    chore_repeated_member: 'Each person can be on the wheel only once.',
    chore_not_on_wheel: 'Choose someone who is on the wheel.',
    chore_paused: 'This chore is paused.',
    chore_turn_changed: 'This turn has changed in the meantime. Look at the chore again.',
    chore_not_latest: 'Only the latest completion can be undone.',
    chore_not_your_turn: 'Only the person whose turn it is, or an admin, can hand it over.',
    chore_receiver_away: 'That person is away on the day this turn is due.',
    away_backwards: 'The last day cannot be before the first.',
    away_over: 'These dates are already over.',
    away_limit: 'Each person can plan up to %{limit} times away.',
    away_not_yours: 'Only an admin can change someone else’s away dates.',
  },
  notices: {
    chore_turn: { title: 'Your turn next: %{name}', body: 'It is due on %{date}.' },
    chore_handed: { title: '%{actor} handed you a turn', body: '%{name} is due on %{date}.' },
    chore_reopened: {
      title: 'Your turn again: %{name}',
      body: '%{actor} marked the turn of %{date} as not done.',
    },
    chore_due: { title: 'Your turn: %{name}', body: 'Due on %{date}. %{description}' },
  },
  mail: {
    reminder: {
      subject: '%{title} (%{house})',
      text: '%{title}\n%{body}\n\nOpen Evenhouse: %{url}\n\nYou asked for reminders by e-mail. You can turn them off in Settings.',
    },
  },
};
